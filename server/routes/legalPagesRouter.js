const { Router } = require("express");

function createLegalPagesRouter({ config: { supportEmail } }) {
  const router = Router();

  router.get("/terms", (request, response) => {
    response.render("legal/terms", { supportEmail });
  });

  router.get("/privacy", (request, response) => {
    response.render("legal/privacy", { supportEmail });
  });

  return router;
}

module.exports = { createLegalPagesRouter };
