const { authenticateToken } = require("../services/auth/tokens");

/**
 * Sets `request.viewer`, which is null for a guest. A revoked token gets 401 even on a route that
 * allows guests, so that the app learns of the revocation.
 */
function authenticateRequests(context) {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    response.setHeader("Cache-Control", "no-store");
    request.viewer = token ? await authenticateToken(context, token) : null;
    next();
  };
}

module.exports = { authenticateRequests };
