const { Router } = require("express");
const { limitByIp } = require("../middleware/limitByIp");
const { serializeSession } = require("../serializers/accountSerializer");
const { sendCode } = require("../services/auth/codeRequests");
const { signInWithCode } = require("../services/auth/codeSignIn");
const { IP_RATE_LIMITS } = require("../services/auth/ipRateLimits");
const { signInWithPassword } = require("../services/auth/passwordSignIn");
const { registerAccount } = require("../services/auth/registration");
const { revokeCurrentSession, revokeOtherSessions } = require("../services/auth/sessions");

function createAuthRouter(context) {
  const router = Router();
  const limitSignUps = limitByIp(context, IP_RATE_LIMITS.signUps);
  const limitCodeRequests = limitByIp(context, IP_RATE_LIMITS.codeRequests);
  const limitAttempts = limitByIp(context, IP_RATE_LIMITS.credentialAttempts);

  router.post("/auth/signup", limitSignUps, async (request, response) => {
    const session = await registerAccount(context, request.body);
    response.status(201).json(serializeSession(session, context.config));
  });

  router.post("/auth/login", limitAttempts, async (request, response) => {
    const session = await signInWithPassword(context, request.body);
    response.json(serializeSession(session, context.config));
  });

  router.post("/auth/code/request", limitCodeRequests, async (request, response) => {
    await sendCode(context, { email: request.body.email, purpose: "signIn" });
    response.status(204).end();
  });

  router.post("/auth/code/verify", limitAttempts, async (request, response) => {
    const session = await signInWithCode(context, request.viewer, request.body);
    response.json(serializeSession(session, context.config));
  });

  router.post("/auth/password/reset", limitAttempts, async (request, response) => {
    const session = await signInWithCode(context, request.viewer, request.body);
    response.json(serializeSession(session, context.config));
  });

  router.post("/auth/logout", async (request, response) => {
    await revokeCurrentSession(context, request.viewer);
    response.status(204).end();
  });

  router.post("/auth/logout-others", async (request, response) => {
    await revokeOtherSessions(context, request.viewer);
    response.status(204).end();
  });

  return router;
}

module.exports = { createAuthRouter };
