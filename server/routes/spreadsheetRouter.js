const { Router } = require("express");
const { serializeImport } = require("../serializers/importSerializer");
const { exportListings } = require("../services/spreadsheet/listingExport");
const { importListings } = require("../services/spreadsheet/listingImport");

function createSpreadsheetRouter(context) {
  const router = Router();

  router.post("/listings/import", async (request, response) => {
    const upload = { file: request.files[0], dryRun: request.query.dryRun };
    response.json(serializeImport(await importListings(context, request.viewer, upload)));
  });

  router.get("/account/listings/export", async (request, response) => {
    const csv = await exportListings(context, request.viewer);
    response.attachment("floorlark-listings.csv").send(csv);
  });

  return router;
}

module.exports = { createSpreadsheetRouter };
