const { Router } = require("express");
const { unsubscribeFromCategory } = require("../services/account/unsubscription");

const CATEGORY_LABELS = {
  viewings: "viewings",
  messages: "unread messages",
  listings: "your listings and background checks",
  savedSearches: "saved searches",
};

function createUnsubscribePagesRouter(context) {
  const router = Router();

  // Mail scanners follow links, so GET only shows the button that posts.
  router.get("/unsubscribe", (request, response) => {
    const categoryLabel = CATEGORY_LABELS[request.query.category];
    response.render("account/unsubscribeForm", { categoryLabel });
  });

  router.post("/unsubscribe", async (request, response) => {
    const categoryLabel = CATEGORY_LABELS[request.query.category];
    const isUnsubscribed = await unsubscribeFromCategory(context, request.query);
    response
      .status(isUnsubscribed ? 200 : 404)
      .render("account/unsubscribeResult", { categoryLabel, isUnsubscribed });
  });

  return router;
}

module.exports = { createUnsubscribePagesRouter };
