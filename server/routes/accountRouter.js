const { Router } = require("express");
const { serializeProfile } = require("../serializers/accountSerializer");
const { deleteAccount } = require("../services/account/accountDeletion");
const { getProfile, updateProfile } = require("../services/account/profiles");
const { changePassword } = require("../services/auth/passwordSignIn");
const { confirmEmail, correctEmail } = require("../services/auth/registration");

function createAccountRouter(context) {
  const router = Router();

  router.get("/account", async (request, response) => {
    const profile = await getProfile(context, request.viewer);
    response.json(serializeProfile(profile, context.config));
  });

  router.patch("/account", async (request, response) => {
    const profile = await updateProfile(context, request.viewer, request.body);
    response.json(serializeProfile(profile, context.config));
  });

  router.delete("/account", async (request, response) => {
    await deleteAccount(context, request.viewer);
    response.status(204).end();
  });

  router.put("/account/email", async (request, response) => {
    const profile = await correctEmail(context, request.viewer, request.body);
    response.json(serializeProfile(profile, context.config));
  });

  router.post("/account/email/confirm", async (request, response) => {
    const profile = await confirmEmail(context, request.viewer, request.body);
    response.json(serializeProfile(profile, context.config));
  });

  router.put("/account/password", async (request, response) => {
    const profile = await changePassword(context, request.viewer, request.body);
    response.json(serializeProfile(profile, context.config));
  });

  return router;
}

module.exports = { createAccountRouter };
