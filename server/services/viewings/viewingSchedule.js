const { Op } = require("sequelize");
const { OPEN_VIEWING_STATUSES } = require("../../domain/viewingStatus");
const { emitViewingEvent } = require("./viewingEvents");
const { lockViewing } = require("./viewingLookup");
const { closeViewingIfDue } = require("./viewingTransition");

const BATCH_SIZE = 1000;

// `handleViewing` must make `where` false. Another process that waited for the same row's lock
// then skips the row.
async function processViewings(context, { where, signal }, handleViewing) {
  const { models, sequelize } = context;
  const rows = await models.ViewingRequest.findAll({
    attributes: ["id"],
    where,
    limit: BATCH_SIZE,
  });
  for (const { id } of rows) {
    if (signal?.aborted) return;
    await sequelize.transaction(async (transaction) => {
      const viewing = await lockViewing(context, { ...where, id }, transaction);
      if (viewing) await handleViewing(viewing, transaction);
    });
  }
}

/**
 * Stores the expiry of unanswered requests and the completion of viewings, and notifies seekers.
 * @param {import("../../context").Context} context
 * @param {AbortSignal} [signal]
 * @returns {Promise<void>}
 */
function closeDueViewings(context, signal) {
  const where = { status: OPEN_VIEWING_STATUSES, closesAt: { [Op.lte]: context.clock.now() } };
  return processViewings(context, { where, signal }, (viewing, transaction) =>
    closeViewingIfDue(context, viewing, transaction),
  );
}

/**
 * Reminds both parties once. A reminder that an outage delayed past the start is dropped.
 * @param {import("../../context").Context} context
 * @param {AbortSignal} [signal]
 * @returns {Promise<void>}
 */
function sendViewingReminders(context, signal) {
  const now = context.clock.now();
  const where = { remindAt: { [Op.lte]: now } };
  return processViewings(context, { where, signal }, async (viewing, transaction) => {
    await viewing.update({ remindAt: null }, { transaction });
    if (viewing.chosenSlot > now) {
      await emitViewingEvent(context, { viewing, eventName: "reminder" }, transaction);
    }
  });
}

module.exports = { closeDueViewings, sendViewingReminders };
