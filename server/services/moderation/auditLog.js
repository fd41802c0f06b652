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
 * @returns {Promise<void>}
 */
async function recordAuditEvent(context, event, transaction) {
  await context.models.AuditEvent.create(
    { ...event, createdAt: context.clock.now() },
    { transaction },
  );
}

/**
 * The log stores ids only, so each actor's profile is joined when the events are read.
 *
 * @param {import("../../context").Context} context
 * @param {import("sequelize").WhereOptions} where
 * @param {number} [limit]
 * @returns {Promise<object[]>} AuditEvent rows, newest first.
 */
function listAuditEvents(context, where, limit = MAX_HISTORY_LENGTH) {
  return context.models.AuditEvent.findAll({
    where,
    include: "actor",
    order: [["id", "DESC"]],
    limit,
  });
}

module.exports = { listAuditEvents, recordAuditEvent };
