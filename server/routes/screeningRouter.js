const { Router } = require("express");
const { serializeCheck, serializeOwnScreening } = require("../serializers/screeningSerializer");
const { readCheckDocument } = require("../services/screening/checkDocuments");
const { submitCheck } = require("../services/screening/checkSubmission");
const { getOwnScreening } = require("../services/screening/screeningLookup");
const { saveScreeningProfile } = require("../services/screening/screeningProfiles");

function createScreeningRouter(context) {
  const router = Router();

  router.get("/screening", async (request, response) => {
    response.json(serializeOwnScreening(await getOwnScreening(context, request.viewer)));
  });

  router.put("/screening", async (request, response) => {
    const screening = await saveScreeningProfile(context, request.viewer, request.body);
    response.json(serializeOwnScreening(screening));
  });

  router.post("/checks", async (request, response) => {
    const check = await submitCheck(context, request.viewer, {
      uploadKey: request.files[0]?.filename,
      idempotencyKey: request.get("Idempotency-Key"),
    });
    response.status(201).json(serializeCheck(check));
  });

  router.get("/checks/:id/document", async (request, response) => {
    const { content, fileName } = await readCheckDocument(context, request.viewer, request.params);
    response.attachment(fileName).send(content);
  });

  return router;
}

module.exports = { createScreeningRouter };
