const { Router } = require("express");
const { serializeFavourite } = require("../serializers/favouriteSerializer");
const { serializePage } = require("../serializers/pageSerializer");
const {
  addFavourite,
  listFavouriteIds,
  listFavourites,
  removeFavourite,
  setFavouriteNote,
} = require("../services/saved/favourites");

function createFavouritesRouter(context) {
  const router = Router();
  const serializeItem = (favourite) => serializeFavourite(favourite, context.clock.now());

  router.get("/favourites", async (request, response) => {
    const page = await listFavourites(context, request.viewer, request.query);
    response.json(serializePage(page, serializeItem));
  });

  router.get("/favourites/ids", async (request, response) => {
    response.json({ listingIds: await listFavouriteIds(context, request.viewer) });
  });

  router.put("/favourites/:listingId", async (request, response) => {
    await addFavourite(context, request.viewer, request.params.listingId);
    response.status(204).end();
  });

  router.patch("/favourites/:listingId", async (request, response) => {
    const input = { listingId: request.params.listingId, note: request.body.note };
    response.json(serializeItem(await setFavouriteNote(context, request.viewer, input)));
  });

  router.delete("/favourites/:listingId", async (request, response) => {
    await removeFavourite(context, request.viewer, request.params.listingId);
    response.status(204).end();
  });

  return router;
}

module.exports = { createFavouritesRouter };
