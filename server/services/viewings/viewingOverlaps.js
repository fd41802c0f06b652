const { parseSlots, VIEWING_DURATION_MS } = require("../../domain/viewingSlots");

// closes_at is the end of an accepted viewing. That viewing overlaps a slot if it ends after the
// slot starts, and less than two durations after it.
const FIND_OVERLAPS_SQL = `
  SELECT candidate.viewing_id AS "viewingId", candidate.slot
  FROM unnest($2::uuid[], $3::timestamptz[]) AS candidate (viewing_id, slot),
    LATERAL (
      SELECT FROM (
        SELECT id, closes_at FROM viewing_requests WHERE seeker_id = $1 AND status = 'accepted'
        UNION ALL
        SELECT id, closes_at FROM viewing_requests WHERE provider_id = $1 AND status = 'accepted'
      ) accepted
      WHERE accepted.closes_at > candidate.slot
        AND accepted.closes_at < candidate.slot + 2 * $4::interval
        AND accepted.id IS DISTINCT FROM candidate.viewing_id
      LIMIT 1
    ) overlap`;

/**
 * Keeps the candidates that overlap an accepted viewing of the viewer, in either role.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{viewingId: string | null, slot: Date}[]} candidates No request overlaps itself.
 * @returns {Promise<{viewingId: string | null, slot: Date}[]>}
 */
async function findOverlaps(context, viewer, candidates) {
  if (candidates.length === 0) return [];
  return context.queryPrepared(FIND_OVERLAPS_SQL, [
    viewer.id,
    candidates.map(({ viewingId }) => viewingId),
    candidates.map(({ slot }) => slot),
    `${VIEWING_DURATION_MS} milliseconds`,
  ]);
}

/**
 * Serves the request form, whose slots belong to no request yet.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{slots: string[]}} query
 * @returns {Promise<Date[]>}
 */
async function findOverlappingSlots(context, viewer, { slots }) {
  const candidates = parseSlots(slots).map((slot) => ({ viewingId: null, slot }));
  const overlaps = await findOverlaps(context, viewer, candidates);
  return overlaps.map(({ slot }) => slot);
}

module.exports = { findOverlappingSlots, findOverlaps };
