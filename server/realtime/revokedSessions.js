const { findExistingTokenIds } = require("../services/auth/tokens");
const { CLOSE_CODES } = require("./closeCodes");

/**
 * Closes those of `sessions` whose token has been revoked.
 * @param {import("../context").Context} context
 * @param {import("./SocketSession").SocketSession[]} sessions
 * @returns {Promise<void>}
 */
async function closeRevokedSessions(context, sessions) {
  if (sessions.length === 0) return;
  const tokenIds = sessions.map((session) => session.viewer.tokenId);
  const existingTokenIds = await findExistingTokenIds(context, tokenIds);
  for (const session of sessions) {
    if (!existingTokenIds.has(session.viewer.tokenId)) session.close(CLOSE_CODES.tokenRevoked);
  }
}

module.exports = { closeRevokedSessions };
