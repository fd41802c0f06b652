const { Router } = require("express");
const { serializePage } = require("../serializers/pageSerializer");
const { serializeBlockedUser, serializeReport } = require("../serializers/safetySerializer");
const { blockUser, listBlocks, unblockUser } = require("../services/safety/blocks");
const { createReport } = require("../services/safety/reports");

function createSafetyRouter(context) {
  const router = Router();

  router.post("/reports", async (request, response) => {
    const input = { ...request.body, idempotencyKey: request.get("Idempotency-Key") };
    const report = await createReport(context, request.viewer, input);
    response.status(201).json(serializeReport(report));
  });

  router.get("/blocked-users", async (request, response) => {
    const page = await listBlocks(context, request.viewer, request.query);
    response.json(serializePage(page, serializeBlockedUser));
  });

  router.put("/blocked-users/:userId", async (request, response) => {
    await blockUser(context, request.viewer, request.params.userId);
    response.status(204).end();
  });

  router.delete("/blocked-users/:userId", async (request, response) => {
    await unblockUser(context, request.viewer, request.params.userId);
    response.status(204).end();
  });

  return router;
}

module.exports = { createSafetyRouter };
