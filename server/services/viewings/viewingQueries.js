const { Op } = require("sequelize");
const { decodeCursor, encodeCursor } = require("../../domain/cursor");
const { findPage } = require("../pagination");
const { buildOpenCondition } = require("./openViewings");
const { loadViewingDetails } = require("./viewingDetails");
const { buildViewingIncludes } = require("./viewingLookup");

const SUMMARY_SQL = `
  SELECT count(*) AS "unansweredCount", min(closes_at) AS "nextExpiryAt"
  FROM (
    SELECT closes_at FROM viewing_requests
    WHERE provider_id = $1 AND status = 'pending' AND closes_at > $2
    ORDER BY closes_at LIMIT 100
  ) unanswered`;

/** The list is these groups in sequence. Each is one index range. */
function buildGroups(role, now) {
  const pending = { where: buildOpenCondition(now, "pending"), direction: "ASC" };
  const accepted = { where: buildOpenCondition(now, "accepted"), direction: "ASC" };
  const closed = { where: { closesAt: { [Op.lte]: now } }, direction: "DESC" };
  return role === "provider" ? [pending, accepted, closed] : [accepted, pending, closed];
}

async function findListEntries(context, viewer, { role, cursor, limit, now }) {
  const [startIndex, ...sortKey] = cursor
    ? decodeCursor(cursor, ["integer", "instant", "id"])
    : [0];
  const entries = [];
  for (const [groupIndex, { where, direction }] of buildGroups(role, now).entries()) {
    if (groupIndex < startIndex || entries.length === limit) continue;
    const { items } = await findPage(context.models.ViewingRequest, {
      where: { ...where, [role === "provider" ? "providerId" : "seekerId"]: viewer.id },
      include: buildViewingIncludes(),
      sortAttribute: "closesAt",
      direction,
      cursor: cursor && groupIndex === startIndex ? encodeCursor(sortKey) : undefined,
      limit: limit - entries.length,
    });
    entries.push(...items.map((viewing) => ({ groupIndex, viewing })));
  }
  return entries;
}

function encodeEntryCursor({ groupIndex, viewing }) {
  return encodeCursor([groupIndex, viewing.closesAt, viewing.id]);
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{role?: "seeker" | "provider", cursor?: string, limit: number}} query
 * @returns {Promise<{items: import("./viewingDetails").ViewingDetails[], nextCursor: string | null}>}
 */
async function listViewings(context, viewer, { role = "seeker", cursor, limit }) {
  const now = context.clock.now();
  const entries = await findListEntries(context, viewer, { role, cursor, limit: limit + 1, now });
  const viewings = entries.slice(0, limit).map(({ viewing }) => viewing);
  return {
    items: await loadViewingDetails(context, viewer, viewings, now),
    nextCursor: entries.length > limit ? encodeEntryCursor(entries[limit - 1]) : null,
  };
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @returns {Promise<{unansweredCount: number, nextExpiryAt: Date | null}>} The count stops at 100,
 *   because the badge shows "99+".
 */
async function getViewingSummary(context, viewer) {
  const [summary] = await context.queryPrepared(SUMMARY_SQL, [viewer.id, context.clock.now()]);
  return summary;
}

module.exports = { getViewingSummary, listViewings };
