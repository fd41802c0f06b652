const { literal } = require("sequelize");

/**
 * @typedef {object} Screening
 * @property {object | null} screeningProfile
 * @property {object | null} latestCheck
 */

/**
 * @param {import("../../context").Context} context
 * @param {string[]} userIds
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<Map<string, Screening>>} An entry for each of `userIds`.
 */
async function loadScreenings(context, userIds, transaction) {
  if (userIds.length === 0) return new Map();
  const { BackgroundCheck, ScreeningProfile } = context.models;
  const where = { userId: userIds };
  const screeningProfiles = await ScreeningProfile.findAll({ where, transaction });
  const checks = await BackgroundCheck.findAll({
    where,
    // A user's one check that has not failed is always the latest.
    order: [literal("status = 'failed'"), ["consentAt", "DESC"]],
    transaction,
  });

  const findFirstRow = (rows, userId) => rows.find((row) => row.userId === userId) ?? null;
  return new Map(
    userIds.map((userId) => [
      userId,
      {
        screeningProfile: findFirstRow(screeningProfiles, userId),
        latestCheck: findFirstRow(checks, userId),
      },
    ]),
  );
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<Screening>}
 */
async function getOwnScreening(context, viewer, transaction) {
  const screenings = await loadScreenings(context, [viewer.id], transaction);
  return screenings.get(viewer.id);
}

module.exports = { getOwnScreening, loadScreenings };
