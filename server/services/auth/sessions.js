const { ForbiddenError } = require("../../domain/errors");
const { issueToken, revokeTokens } = require("./tokens");

/** @typedef {{token: string, profile: object, credentialsRevoked?: boolean}} Session */

/**
 * Issues a token, unless the account is suspended.
 * @param {import("../../context").Context} context
 * @param {object} profile A Profile row that `transaction` has locked or created.
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<Session>}
 */
async function createSession(context, profile, transaction) {
  if (profile.suspendedAt) {
    throw new ForbiddenError("account_suspended", `Account ${profile.id} is suspended`);
  }
  return { token: await issueToken(context, profile.id, transaction), profile };
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @returns {Promise<void>}
 */
function revokeCurrentSession(context, viewer) {
  return revokeTokens(context, { userId: viewer.id, tokenId: viewer.tokenId });
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<void>}
 */
function revokeOtherSessions(context, viewer, transaction) {
  return revokeTokens(context, { userId: viewer.id, exceptTokenId: viewer.tokenId }, transaction);
}

module.exports = { createSession, revokeCurrentSession, revokeOtherSessions };
