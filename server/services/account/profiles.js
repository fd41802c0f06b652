const { parseDisplayName, parsePhone } = require("../../domain/accountFields");
const { lockViewerProfile } = require("../profileLocks");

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

module.exports = { getProfile, updateProfile };
