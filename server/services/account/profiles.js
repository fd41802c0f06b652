const { parseDisplayName, parseEmail, parsePhone } = require("../../domain/accountFields");
const { lockViewerProfile } = require("./profileLocks");

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @returns {Promise<object>} The Profile row.
 */
function getProfile(context, viewer) {
  return context.models.Profile.findByPk(viewer.id);
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {object} input A ProfileUpdate. An absent field or category keeps its value.
 * @returns {Promise<object>} The Profile row.
 */
async function updateProfile(context, viewer, input) {
  const { displayName, phone, showPhone, units } = input;
  const changes = { showPhone, units };
  if (displayName !== undefined) changes.displayName = parseDisplayName(displayName);
  if (phone !== undefined) changes.phone = parsePhone(phone, context.config.countryCode);

  return context.sequelize.transaction(async (transaction) => {
    const profile = await lockViewerProfile(context, viewer, transaction);
    const notificationSettings = { ...profile.notificationSettings, ...input.notificationSettings };
    return profile.update({ ...changes, notificationSettings }, { transaction });
  });
}

/**
 * Sets an account's role, with effect from its next request. No route calls this.
 * @param {import("../../context").Context} context
 * @param {{email: string, role: "member" | "moderator"}} input
 * @returns {Promise<object | null>} The Profile row, or null when no account has the address.
 */
async function setRole(context, { email, role }) {
  const profile = await context.models.Profile.findOne({ where: { email: parseEmail(email) } });
  return profile && profile.update({ role });
}

module.exports = { getProfile, updateProfile, setRole };
