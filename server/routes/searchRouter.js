const { Router } = require("express");
const { serializeListingCard } = require("../serializers/listingCardSerializer");
const { serializePage } = require("../serializers/pageSerializer");
const { serializeSharePage } = require("../serializers/sharePageSerializer");
const { getListingMap } = require("../services/search/listingMap");
const { searchListings } = require("../services/search/listingSearch");
const { getSearchSummary } = require("../services/search/searchSummary");
const { findVerifiedListing } = require("../services/search/verifiedListing");

function createSearchRouter(context) {
  const router = Router();

  router.get("/listings", async (request, response) => {
    const page = await searchListings(context, request.query);
    const now = context.clock.now();
    response.json(serializePage(page, (listing) => serializeListingCard(listing, now)));
  });

  router.get("/listings/map", async (request, response) => {
    response.json(await getListingMap(context, request.query));
  });

  router.get("/listings/summary", async (request, response) => {
    response.json(await getSearchSummary(context, request.query));
  });

  router.get("/share/:id", async (request, response) => {
    const listing = await findVerifiedListing(context, request.params.id);
    if (!listing) return response.status(404).render("shareUnavailable");
    response.render("share", serializeSharePage(listing, context.config, context.clock.now()));
  });

  return router;
}

module.exports = { createSearchRouter };
