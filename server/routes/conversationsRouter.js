const { Router } = require("express");
const { serializeConversation, serializeThread } = require("../serializers/conversationSerializer");
const { serializeListingReference } = require("../serializers/listingSerializer");
const { serializeMessage } = require("../serializers/messageSerializer");
const { serializePage } = require("../serializers/pageSerializer");
const { getInboxSummary, listInboxEntries, listInboxListings } = require("../services/chat/inbox");
const { listMessages } = require("../services/chat/messageQueries");
const { getThreadDetails } = require("../services/chat/threadDetails");

function createConversationsRouter(context) {
  const router = Router();

  router.get("/conversations", async (request, response) => {
    const page = await listInboxEntries(context, request.viewer, request.query);
    response.json(serializePage(page, serializeConversation));
  });

  router.get("/conversations/summary", async (request, response) => {
    response.json(await getInboxSummary(context, request.viewer));
  });

  router.get("/conversations/listings", async (request, response) => {
    const page = await listInboxListings(context, request.viewer, request.query);
    response.json(serializePage(page, serializeListingReference));
  });

  router.get("/conversations/thread", async (request, response) => {
    const thread = await getThreadDetails(context, request.viewer, request.query);
    response.json(serializeThread(thread, request.viewer));
  });

  router.get("/conversations/:id/messages", async (request, response) => {
    const query = { ...request.query, conversationId: request.params.id };
    const page = await listMessages(context, request.viewer, query);
    response.json(serializePage(page, serializeMessage));
  });

  return router;
}

module.exports = { createConversationsRouter };
