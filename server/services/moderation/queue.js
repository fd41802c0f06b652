const { Op } = require("sequelize");
const { encodeCursor } = require("../../domain/cursor");
const { getSubjectAttribute, isOwnItem } = require("../../domain/moderationActions");
const { findPage } = require("../pagination");

const QUEUES = {
  listing: {
    modelName: "Listing",
    status: "pending",
    subjectAttribute: getSubjectAttribute("listing"),
    sortAttribute: "submittedAt",
    buildInclude: () => ({ association: "photos", where: { position: 0 }, separate: true }),
  },
  check: {
    modelName: "BackgroundCheck",
    status: "submitted",
    subjectAttribute: getSubjectAttribute("check"),
    sortAttribute: "consentAt",
    buildInclude: () => "user",
  },
  report: {
    modelName: "Report",
    status: "open",
    subjectAttribute: getSubjectAttribute("report"),
    sortAttribute: "createdAt",
    buildInclude: () => "reportedUser",
  },
};

// Moderators cannot decide their own items, so their queues leave those out.
function buildQueueCondition(queue, viewer) {
  return { status: queue.status, [queue.subjectAttribute]: { [Op.ne]: viewer.id } };
}

function findQueuePage(context, viewer, queue, options) {
  return findPage(context.models[queue.modelName], {
    ...options,
    where: buildQueueCondition(queue, viewer),
    sortAttribute: queue.sortAttribute,
    direction: "ASC",
  });
}

function countQueueItems(context, viewer, queue, condition = {}) {
  return context.models[queue.modelName].count({
    where: { ...buildQueueCondition(queue, viewer), ...condition },
  });
}

function countOlderItems(context, viewer, queue, item) {
  const { sortAttribute } = queue;
  const instant = item[sortAttribute];
  return countQueueItems(context, viewer, queue, {
    [sortAttribute]: { [Op.lte]: instant },
    [Op.or]: [{ [sortAttribute]: { [Op.lt]: instant } }, { id: { [Op.lt]: item.id } }],
  });
}

async function findFirstItemId(context, viewer, queue, cursor) {
  const attributes = ["id", queue.sortAttribute];
  const { items } = await findQueuePage(context, viewer, queue, { attributes, cursor, limit: 1 });
  return items[0]?.id ?? null;
}

// Continuing after the item, rather than at the oldest, lets a moderator skip one.
async function findNextItemId(context, viewer, queue, item) {
  const instant = item[queue.sortAttribute];
  const cursor = instant && encodeCursor([instant, item.id]);
  const nextItemId =
    (await findFirstItemId(context, viewer, queue, cursor)) ??
    (await findFirstItemId(context, viewer, queue));
  return nextItemId === item.id ? null : nextItemId;
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{itemType: keyof typeof QUEUES, cursor?: string, limit: number}} query
 * @returns {Promise<{items: object[], nextCursor: string | null}>} Oldest first.
 */
function listQueue(context, viewer, { itemType, cursor, limit }) {
  const queue = QUEUES[itemType];
  return findQueuePage(context, viewer, queue, { include: queue.buildInclude(), cursor, limit });
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @returns {Promise<{listing: number, check: number, report: number, total: number}>}
 */
async function countQueues(context, viewer) {
  const [listing, check, report] = await Promise.all([
    countQueueItems(context, viewer, QUEUES.listing),
    countQueueItems(context, viewer, QUEUES.check),
    countQueueItems(context, viewer, QUEUES.report),
  ]);
  return { listing, check, report, total: listing + check + report };
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {keyof typeof QUEUES} itemType
 * @param {object} item A Listing, BackgroundCheck or Report row.
 * @returns {Promise<{position: number | null, itemCount: number, nextItemId: string | null}>}
 *   `position` starts at 1, and is null for an item outside the viewer's queue.
 */
async function findQueuePosition(context, viewer, itemType, item) {
  const queue = QUEUES[itemType];
  const isQueued = item.status === queue.status && !isOwnItem(viewer, itemType, item);
  const [olderItemCount, itemCount, nextItemId] = await Promise.all([
    isQueued ? countOlderItems(context, viewer, queue, item) : null,
    countQueueItems(context, viewer, queue),
    findNextItemId(context, viewer, queue, item),
  ]);
  return { position: isQueued ? olderItemCount + 1 : null, itemCount, nextItemId };
}

module.exports = { listQueue, countQueues, findQueuePosition };
