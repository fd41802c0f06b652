const { Router } = require("express");
const { serializePage } = require("../serializers/pageSerializer");
const { serializeViewing } = require("../serializers/viewingSerializer");
const { rateViewing, requestCheck, updateViewing } = require("../services/viewings/viewingActions");
const { requestViewing } = require("../services/viewings/viewingCreation");
const { getViewingDetails } = require("../services/viewings/viewingDetails");
const { findOverlappingSlots } = require("../services/viewings/viewingOverlaps");
const { getViewingSummary, listViewings } = require("../services/viewings/viewingQueries");

function createViewingsRouter(context) {
  const router = Router();

  router.get("/viewings", async (request, response) => {
    const page = await listViewings(context, request.viewer, request.query);
    response.json(serializePage(page, serializeViewing));
  });

  router.post("/viewings", async (request, response) => {
    const input = { ...request.body, idempotencyKey: request.get("Idempotency-Key") };
    const { details, isCreated } = await requestViewing(context, request.viewer, input);
    response.status(isCreated ? 201 : 200).json(serializeViewing(details));
  });

  router.get("/viewings/summary", async (request, response) => {
    response.json(await getViewingSummary(context, request.viewer));
  });

  router.get("/viewings/overlaps", async (request, response) => {
    const overlappingSlots = await findOverlappingSlots(context, request.viewer, request.query);
    response.json({ overlappingSlots });
  });

  router.get("/viewings/:id", async (request, response) => {
    const details = await getViewingDetails(context, request.viewer, request.params);
    response.json(serializeViewing(details));
  });

  router.patch("/viewings/:id", async (request, response) => {
    const input = { ...request.body, id: request.params.id };
    response.json(serializeViewing(await updateViewing(context, request.viewer, input)));
  });

  router.post("/viewings/:id/check-request", async (request, response) => {
    response.json(serializeViewing(await requestCheck(context, request.viewer, request.params)));
  });

  router.post("/viewings/:id/rating", async (request, response) => {
    const input = { ...request.body, id: request.params.id };
    response.json(serializeViewing(await rateViewing(context, request.viewer, input)));
  });

  return router;
}

module.exports = { createViewingsRouter };
