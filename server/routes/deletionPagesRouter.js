const { Router } = require("express");
const { limitByIp } = require("../middleware/limitByIp");
const { deleteAccountWithCode } = require("../services/account/accountDeletion");
const { sendCode } = require("../services/auth/codeRequests");
const { IP_RATE_LIMITS } = require("../services/auth/ipRateLimits");

const ERROR_MESSAGES = {
  invalid: "Enter a valid email address, like name@company.com.",
  undeliverable: "We couldn't deliver to this address. Check it for typos.",
  code_incorrect: "That code isn't right. Check our latest email and try again.",
  code_expired: "That code has expired or was tried too often. Start again for a new one.",
  mail_unavailable: "We can't send email right now. Try again in a few minutes.",
  rate_limited: "Too many attempts. Try again later.",
};

/** Shows a failed form again, with its address kept, where the API would answer with JSON. */
function renderFormOnError(viewName) {
  return (error, request, response, next) => {
    const [fieldCode] = Object.values(error.fields ?? {});
    const errorMessage = ERROR_MESSAGES[fieldCode ?? error.code];
    if (!errorMessage) return next(error);
    response.status(error.status).render(viewName, { email: request.body.email, errorMessage });
  };
}

function createDeletionPagesRouter(context) {
  const router = Router();

  router.get("/delete-account", (request, response) => {
    response.render("account/deletionEmailForm", { email: "" });
  });

  router.post(
    "/delete-account",
    limitByIp(context, IP_RATE_LIMITS.codeRequests),
    async (request, response) => {
      const { email } = request.body;
      await sendCode(context, { email, purpose: "deletion" });
      response.render("account/deletionCodeForm", { email });
    },
    renderFormOnError("account/deletionEmailForm"),
  );

  router.post(
    "/delete-account/confirm",
    limitByIp(context, IP_RATE_LIMITS.credentialAttempts),
    async (request, response) => {
      const wasDeleted = await deleteAccountWithCode(context, request.body);
      response.render("account/deletionResult", { wasDeleted });
    },
    renderFormOnError("account/deletionCodeForm"),
  );

  return router;
}

module.exports = { createDeletionPagesRouter };
