const { SCREENING_FIELDS } = require("../../domain/screening");
const { lockActiveProfile } = require("../profileLocks");
const { publishScreeningChange } = require("./screeningEvents");
const { getOwnScreening } = require("./screeningLookup");

function normalizeValue(value = null) {
  return typeof value === "string" ? value.trim() || null : value;
}

/**
 * Replaces the viewer's screening profile.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {Record<string, string | number | null>} input A ScreeningProfileInput.
 * @returns {Promise<import("./screeningLookup").Screening>}
 */
function saveScreeningProfile(context, viewer, input) {
  const values = Object.fromEntries(
    SCREENING_FIELDS.map((field) => [field, normalizeValue(input[field])]),
  );
  return context.sequelize.transaction(async (transaction) => {
    await lockActiveProfile(context, viewer.id, transaction);
    await context.models.ScreeningProfile.upsert(
      { ...values, userId: viewer.id, updatedAt: context.clock.now() },
      { transaction },
    );
    await publishScreeningChange(context, { seekerId: viewer.id }, transaction);
    return getOwnScreening(context, viewer, transaction);
  });
}

module.exports = { saveScreeningProfile };
