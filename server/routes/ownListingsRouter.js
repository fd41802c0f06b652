const { Router } = require("express");
const { serializeListing, serializeSelectedListing } = require("../serializers/listingSerializer");
const { serializePage } = require("../serializers/pageSerializer");
const {
  archiveListingBatch,
  replaceBatchPhotos,
  submitListingBatch,
} = require("../services/listings/listingBatches");
const { previewArchive } = require("../services/listings/listingLifecycle");
const {
  countOwnListings,
  listOwnListings,
  selectOwnListings,
} = require("../services/listings/ownListings");

function createOwnListingsRouter(context) {
  const router = Router();

  router.get("/account/listings", async ({ viewer, query }, response) => {
    const page = await listOwnListings(context, viewer, query);
    const serializeItem = ({ listing, statistics }) => ({
      ...serializeListing(listing, viewer),
      statistics,
    });
    response.json(serializePage(page, serializeItem));
  });

  router.get("/account/listings/counts", async ({ viewer, query }, response) => {
    response.json(await countOwnListings(context, viewer, query));
  });

  router.get("/account/listings/selection", async ({ viewer, query }, response) => {
    const listings = await selectOwnListings(context, viewer, query);
    response.json({ items: listings.map(serializeSelectedListing) });
  });

  router.post("/account/listings/submit", async ({ viewer, body }, response) => {
    response.json(await submitListingBatch(context, viewer, body));
  });

  router.post("/account/listings/archive-preview", async ({ viewer, body }, response) => {
    response.json(await previewArchive(context, viewer, body.listingIds));
  });

  router.post("/account/listings/archive", async ({ viewer, body }, response) => {
    response.json(await archiveListingBatch(context, viewer, body));
  });

  router.post("/account/listings/photos", async ({ viewer, body }, response) => {
    response.json(await replaceBatchPhotos(context, viewer, body));
  });

  return router;
}

module.exports = { createOwnListingsRouter };
