const { ConflictError, ForbiddenError, ValidationError } = require("./errors");

// Viewings continue after an edit or an archive, and restoring a suspended account republishes its
// listings, so a takedown must still be possible in those states.
function getListingActions({ status, verifiedVersion }) {
  if (status === "verified" || (status === "archived" && verifiedVersion)) return ["take_down"];
  if (status !== "pending") return [];
  return verifiedVersion ? ["verify", "reject", "take_down"] : ["verify", "reject"];
}

// The moderator role is revoked by a server command only, and a suspension would bypass that.
function getAccountActions({ role, suspendedAt, deletedAt }) {
  if (deletedAt) return [];
  if (suspendedAt) return ["restore"];
  return role === "moderator" ? [] : ["suspend"];
}

const ITEM_RULES = {
  listing: { subjectAttribute: "providerId", getActions: getListingActions },
  check: {
    subjectAttribute: "userId",
    getActions: ({ status }) => (status === "submitted" ? ["verify", "reject"] : []),
  },
  report: {
    subjectAttribute: "reportedUserId",
    getActions: ({ status }) => (status === "open" ? ["resolve"] : []),
  },
  user: { subjectAttribute: "id", getActions: getAccountActions },
};

/** Names the attribute that holds the account which an item belongs to or is about. */
function getSubjectAttribute(itemType) {
  return ITEM_RULES[itemType].subjectAttribute;
}

function isOwnItem(moderator, itemType, item) {
  return item[getSubjectAttribute(itemType)] === moderator.id;
}

/**
 * @param {{id: string}} moderator
 * @param {keyof typeof ITEM_RULES} itemType
 * @param {object} item
 * @returns {string[]} The contract's ModerationActions.
 */
function getModerationActions(moderator, itemType, item) {
  return isOwnItem(moderator, itemType, item) ? [] : ITEM_RULES[itemType].getActions(item);
}

/** An open report also offers the sanctions that its listing and its account allow. */
function getReportActions(moderator, { report, listing }) {
  const reportActions = getModerationActions(moderator, "report", report);
  if (reportActions.length === 0) return [];

  const sanctions = [
    ...(listing ? getModerationActions(moderator, "listing", listing) : []),
    ...getModerationActions(moderator, "user", report.reportedUser),
  ].filter((action) => action === "take_down" || action === "suspend");
  return [...reportActions, ...sanctions];
}

/**
 * @param {{id: string}} moderator
 * @param {keyof typeof ITEM_RULES} itemType
 * @param {object} item
 * @param {string} action
 * @throws {ForbiddenError | ConflictError} Unless `getModerationActions` includes `action`.
 */
function assertModerationAction(moderator, itemType, item, action) {
  if (isOwnItem(moderator, itemType, item)) {
    throw new ForbiddenError("own_item", `${itemType} ${item.id} concerns the caller`);
  }
  if (!getModerationActions(moderator, itemType, item).includes(action)) {
    throw new ConflictError(
      "already_decided",
      `The state of ${itemType} ${item.id} does not allow action ${action}`,
    );
  }
}

/** Trims a decision's reason, which the contract alone would accept as only whitespace. */
function normalizeReason(reason) {
  const trimmedReason = reason.trim();
  if (!trimmedReason) throw new ValidationError({ reason: "required" });
  return trimmedReason;
}

module.exports = {
  getSubjectAttribute,
  isOwnItem,
  getModerationActions,
  getReportActions,
  assertModerationAction,
  normalizeReason,
};
