const MAX_HISTORY_LENGTH = 50;

/**
 * Appends an event to the audit log, in the transaction of the change that it records.
 *
 * @param {import("../../context").Context} context
 * @param {object} event
 * @param {string} event.actorId
 * @param {string} event.action An `AuditAction` of the contract.
 * @param {"listing" | "check" | "report" | "user"} event.itemType
 * @param {string} event.itemId
 * @param {string} event.subjectUserId The account that the item belongs to or is about.
 * @param {number} [event.revision] The listing revision that was decided.
 * @param {string} [event.reason]
 * @param {import("../../context").Transaction} [transaction]
 */
async function recordAuditEvent(context, event, transaction) {
  await context.models.AuditEvent.create(
    { ...event, createdAt: context.clock.now() },
    { transaction },
  );
}

/**
 * The log stores ids only, so the name of each actor is joined when the history is read.
 *
 * @param {import("../../context").Context} context
 * @param {string} itemId
 * @returns {Promise<object[]>} The latest audit events of the item, newest first.
 */
function listItemHistory(context, itemId) {
  return context.models.AuditEvent.findAll({
    where: { itemId },
    include: { association: "actor", attributes: ["id", "displayName"] },
    order: [["id", "DESC"]],
    limit: MAX_HISTORY_LENGTH,
  });
}

module.exports = { listItemHistory, recordAuditEvent };
