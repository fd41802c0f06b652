const { Router } = require("express");
const { serializeSavedSearch } = require("../serializers/savedSearchSerializer");
const {
  createSavedSearch,
  deleteSavedSearch,
  listSavedSearches,
  openSavedSearch,
  updateSavedSearch,
} = require("../services/saved/savedSearches");

function createSavedSearchesRouter(context) {
  const router = Router();

  router.get("/saved-searches", async (request, response) => {
    const countedSearches = await listSavedSearches(context, request.viewer);
    response.json({ items: countedSearches.map(serializeSavedSearch) });
  });

  router.post("/saved-searches", async (request, response) => {
    const input = { ...request.body, idempotencyKey: request.get("Idempotency-Key") };
    const result = await createSavedSearch(context, request.viewer, input);
    response.status(result.isCreated ? 201 : 200).json(serializeSavedSearch(result));
  });

  router.patch("/saved-searches/:id", async (request, response) => {
    const input = { ...request.body, id: request.params.id };
    response.json(serializeSavedSearch(await updateSavedSearch(context, request.viewer, input)));
  });

  router.delete("/saved-searches/:id", async (request, response) => {
    await deleteSavedSearch(context, request.viewer, request.params.id);
    response.status(204).end();
  });

  router.post("/saved-searches/:id/open", async (request, response) => {
    const countedSearch = await openSavedSearch(context, request.viewer, request.params.id);
    response.json(serializeSavedSearch(countedSearch));
  });

  return router;
}

module.exports = { createSavedSearchesRouter };
