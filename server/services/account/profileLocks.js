const { AuthenticationError } = require("../../domain/errors");

/**
 * Locks the viewer's profile, and checks the token again: it may have been revoked since the
 * request was authenticated, and its holder must not change the account afterwards.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<object>} The Profile row.
 */
async function lockViewerProfile(context, viewer, transaction) {
  const { AuthToken, Profile } = context.models;
  const profile = await Profile.findByPk(viewer.id, { lock: true, transaction });
  const token = await AuthToken.findByPk(viewer.tokenId, { transaction });
  if (!token) throw new AuthenticationError();
  return profile;
}

/**
 * @param {import("../../context").Context} context
 * @param {string} email
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<object | null>} The locked Profile row.
 */
function lockProfileByEmail(context, email, transaction) {
  return context.models.Profile.findOne({ where: { email }, lock: true, transaction });
}

module.exports = { lockViewerProfile, lockProfileByEmail };
