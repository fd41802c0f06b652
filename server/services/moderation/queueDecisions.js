const { normalizeReason } = require("../../domain/moderationActions");
const { decideCheck } = require("../screening/checkDecision");
const { recordAuditEvent } = require("./auditLog");
const { decideListing } = require("./listingDecisions");

const CHECK_STATUS_BY_ACTION = { verify: "passed", reject: "failed" };

// The reason for a failed check is for its owner only, so it stays out of the audit log.
function decideAndAuditCheck(context, viewer, { id, action, reason }) {
  const status = CHECK_STATUS_BY_ACTION[action];

  return context.sequelize.transaction(async (transaction) => {
    const decision = { checkId: id, status, note: reason };
    const check = await decideCheck(context, viewer, decision, transaction);
    const event = {
      actorId: viewer.id,
      action: `check_${status}`,
      itemType: "check",
      itemId: id,
      subjectUserId: check.userId,
    };
    await recordAuditEvent(context, event, transaction);
    return check;
  });
}

/**
 * Decides the listing or background check that has the given id.
 *
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{id: string, action: "verify" | "reject", revision?: number, reason?: string}} input
 * @returns {Promise<{listing: object} | {check: object}>}
 */
async function decideQueueItem(context, viewer, input) {
  const reason = input.action === "reject" ? normalizeReason(input.reason) : null;
  const decision = { ...input, reason };

  const checkCount = await context.models.BackgroundCheck.count({ where: { id: input.id } });
  return checkCount > 0
    ? { check: await decideAndAuditCheck(context, viewer, decision) }
    : { listing: await decideListing(context, viewer, decision) };
}

module.exports = { decideQueueItem };
