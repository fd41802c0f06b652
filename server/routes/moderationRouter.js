const { Router } = require("express");
const { serializeListing } = require("../serializers/listingSerializer");
const { serializeQueueItem } = require("../serializers/moderationQueueSerializer");
const { serializePage } = require("../serializers/pageSerializer");
const {
  serializeCheckReview,
  serializeDecidedItem,
  serializeListingReview,
  serializeReportReview,
} = require("../serializers/reviewSerializer");
const { serializeReport } = require("../serializers/safetySerializer");
const { enforceTakedown } = require("../services/moderation/listingDecisions");
const { countQueues, listQueue } = require("../services/moderation/queue");
const { decideQueueItem } = require("../services/moderation/queueDecisions");
const { resolveReport } = require("../services/moderation/reportResolution");
const {
  getCheckReview,
  getListingReview,
  getReportReview,
} = require("../services/moderation/reviews");

function createModerationRouter(context) {
  const router = Router();

  router.get("/moderation/queue", async (request, response) => {
    const { itemType = "listing", cursor, limit } = request.query;
    const page = await listQueue(context, request.viewer, { itemType, cursor, limit });
    response.json(serializePage(page, (item) => serializeQueueItem(itemType, item)));
  });

  router.get("/moderation/counts", async (request, response) => {
    response.json(await countQueues(context, request.viewer));
  });

  router.post("/moderation/:id/verify", async (request, response) => {
    const input = { ...request.body, id: request.params.id, action: "verify" };
    const item = await decideQueueItem(context, request.viewer, input);
    response.json(serializeDecidedItem(item, request.viewer));
  });

  router.post("/moderation/:id/reject", async (request, response) => {
    const input = { ...request.body, id: request.params.id, action: "reject" };
    const item = await decideQueueItem(context, request.viewer, input);
    response.json(serializeDecidedItem(item, request.viewer));
  });

  router.get("/moderation/listings/:id", async (request, response) => {
    const review = await getListingReview(context, request.viewer, request.params);
    response.json(serializeListingReview(review, request.viewer));
  });

  router.post("/moderation/listings/:id/takedown", async (request, response) => {
    const input = { ...request.body, id: request.params.id };
    const listing = await enforceTakedown(context, request.viewer, input);
    response.json(serializeListing(listing, request.viewer));
  });

  router.get("/moderation/checks/:id", async (request, response) => {
    const review = await getCheckReview(context, request.viewer, request.params);
    response.json(serializeCheckReview(review));
  });

  router.get("/moderation/reports/:id", async (request, response) => {
    const review = await getReportReview(context, request.viewer, request.params);
    response.json(serializeReportReview(review));
  });

  router.post("/moderation/reports/:id/resolve", async (request, response) => {
    const input = { ...request.body, id: request.params.id };
    response.json(serializeReport(await resolveReport(context, request.viewer, input)));
  });

  return router;
}

module.exports = { createModerationRouter };
