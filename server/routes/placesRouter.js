const { Router } = require("express");
const { listCities } = require("../services/places/cities");
const { searchPlaces } = require("../services/places/placeSearch");

function createPlacesRouter(context) {
  const router = Router();

  router.get("/places", async (request, response) => {
    response.json({ items: await searchPlaces(context, request.query.q) });
  });

  router.get("/cities", async (request, response) => {
    response.json({ items: await listCities(context, request.query) });
  });

  return router;
}

module.exports = { createPlacesRouter };
