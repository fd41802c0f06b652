const { Router } = require("express");
const { checkDatabase } = require("../services/health");

function createSystemRouter(context) {
  const router = Router();

  router.get("/health", async (request, response) => {
    await checkDatabase(context);
    response.json({ status: "ok" });
  });

  router.get("/market", (request, response) => {
    const { countryCode, currency, locale, supportEmail } = context.config;
    response.json({ countryCode, currency, locale, supportEmail });
  });

  return router;
}

module.exports = { createSystemRouter };
