const { Router } = require("express");
const { serializeSuspendedAccount } = require("../serializers/moderationQueueSerializer");
const { serializePage } = require("../serializers/pageSerializer");
const { serializeAccountReview } = require("../serializers/reviewSerializer");
const { getAccountReview } = require("../services/moderation/reviews");
const {
  listSuspendedAccounts,
  restoreAccount,
  suspendAccount,
} = require("../services/moderation/suspension");

function createAccountModerationRouter(context) {
  const router = Router();

  router.get("/moderation/users/:id", async (request, response) => {
    const review = await getAccountReview(context, request.viewer, request.params);
    response.json(serializeAccountReview(review));
  });

  router.post("/moderation/users/:id/suspend", async (request, response) => {
    await suspendAccount(context, request.viewer, { ...request.body, id: request.params.id });
    response.status(204).end();
  });

  router.post("/moderation/users/:id/restore", async (request, response) => {
    await restoreAccount(context, request.viewer, request.params);
    response.status(204).end();
  });

  router.get("/moderation/suspended-users", async (request, response) => {
    const page = await listSuspendedAccounts(context, request.query);
    response.json(serializePage(page, serializeSuspendedAccount));
  });

  return router;
}

module.exports = { createAccountModerationRouter };
