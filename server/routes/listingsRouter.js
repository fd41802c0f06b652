const { Router } = require("express");
const { serializeListing } = require("../serializers/listingSerializer");
const { serializePhoto } = require("../serializers/photoSerializer");
const { getListingDetail } = require("../services/listings/listingDetail");
const {
  createListing,
  deleteDraft,
  duplicateListing,
  previewListingUpdate,
  updateListing,
} = require("../services/listings/listingEditing");
const { archiveListing, submitListing } = require("../services/listings/listingLifecycle");
const { uploadPhoto } = require("../services/listings/photoUpload");

function createListingsRouter(context) {
  const router = Router();

  router.post("/listings", async (request, response) => {
    const listing = await createListing(context, request.viewer, {
      input: request.body,
      idempotencyKey: request.get("Idempotency-Key"),
    });
    response.status(201).json(serializeListing(listing, request.viewer));
  });

  router.get("/listings/:id", async ({ viewer, params }, response) => {
    const { listing, seekerState } = await getListingDetail(context, viewer, params.id);
    response.json(serializeListing(listing, viewer, seekerState));
  });

  router.patch("/listings/:id", async ({ viewer, params, query, body }, response) => {
    const runUpdate = query.dryRun ? previewListingUpdate : updateListing;
    const listing = await runUpdate(context, viewer, { listingId: params.id, input: body });
    response.json(serializeListing(listing, viewer));
  });

  router.delete("/listings/:id", async ({ viewer, params }, response) => {
    await deleteDraft(context, viewer, params.id);
    response.status(204).end();
  });

  router.post("/listings/:id/photos", async (request, response) => {
    const photo = await uploadPhoto(context, request.viewer, {
      listingId: request.params.id,
      filePath: request.files?.[0]?.path,
      detached: request.query.detached,
      idempotencyKey: request.get("Idempotency-Key"),
    });
    response.status(201).json(serializePhoto(photo));
  });

  router.post("/listings/:id/submit", async ({ viewer, params }, response) => {
    response.json(serializeListing(await submitListing(context, viewer, params.id), viewer));
  });

  router.post("/listings/:id/archive", async ({ viewer, params, body }, response) => {
    const listing = await archiveListing(context, viewer, { ...body, listingId: params.id });
    response.json(serializeListing(listing, viewer));
  });

  router.post("/listings/:id/duplicate", async (request, response) => {
    const listing = await duplicateListing(context, request.viewer, {
      listingId: request.params.id,
      idempotencyKey: request.get("Idempotency-Key"),
    });
    response.status(201).json(serializeListing(listing, request.viewer));
  });

  return router;
}

module.exports = { createListingsRouter };
