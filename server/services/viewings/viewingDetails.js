const { canReadScreening, getViewingRole } = require("../../domain/viewingAccess");
const { isViewingOpen } = require("../../domain/viewingStatus");
const { loadScreenings } = require("../screening/screeningLookup");
const { getOwnViewing } = require("./viewingLookup");
const { findOverlaps } = require("./viewingOverlaps");

/**
 * @typedef {object} ViewingDetails A request as one of its parties may see it.
 * @property {object} viewing The ViewingRequest row, with its associations.
 * @property {"seeker" | "provider"} role
 * @property {import("../screening/screeningLookup").Screening | null} screening
 * @property {Date[]} overlappingSlots
 * @property {Date} now
 */

function listOverlapCandidates(viewing) {
  const slots = viewing.chosenSlot ? [viewing.chosenSlot] : viewing.slots;
  return slots.map((slot) => ({ viewingId: viewing.id, slot }));
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer A party to each of `viewings`.
 * @param {object[]} viewings
 * @param {Date} now
 * @returns {Promise<ViewingDetails[]>}
 */
async function loadViewingDetails(context, viewer, viewings, now) {
  const isScreeningVisible = (viewing) =>
    canReadScreening({ viewing, role: getViewingRole(viewing, viewer.id), now });
  const seekerIds = viewings.filter(isScreeningVisible).map((viewing) => viewing.seekerId);
  const openViewings = viewings.filter((viewing) => isViewingOpen(viewing, now));

  const [screenings, overlaps] = await Promise.all([
    loadScreenings(context, seekerIds),
    findOverlaps(context, viewer, openViewings.flatMap(listOverlapCandidates)),
  ]);

  return viewings.map((viewing) => ({
    viewing,
    role: getViewingRole(viewing, viewer.id),
    screening: isScreeningVisible(viewing) ? screenings.get(viewing.seekerId) : null,
    overlappingSlots: overlaps
      .filter(({ viewingId }) => viewingId === viewing.id)
      .map(({ slot }) => slot),
    now,
  }));
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{id: string}} input
 * @returns {Promise<ViewingDetails>}
 */
async function getViewingDetails(context, viewer, { id }) {
  const viewing = await getOwnViewing(context, viewer, id);
  const [details] = await loadViewingDetails(context, viewer, [viewing], context.clock.now());
  return details;
}

module.exports = { getViewingDetails, loadViewingDetails };
