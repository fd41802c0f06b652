/**
 * Deletes a user's screening profile and background checks.
 * @param {import("../../context").Context} context
 * @param {string} userId A locked profile.
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<string[]>} The documentStorage keys for the caller to delete after the commit.
 */
async function eraseScreeningData(context, userId, transaction) {
  const { BackgroundCheck, ScreeningProfile } = context.models;
  const checks = await BackgroundCheck.findAll({ where: { userId }, transaction });
  await BackgroundCheck.destroy({ where: { userId }, transaction });
  await ScreeningProfile.destroy({ where: { userId }, transaction });
  return checks.map((check) => check.documentPath).filter(Boolean);
}

module.exports = { eraseScreeningData };
