const { getViewingStatus } = require("../../domain/viewingStatus");
const { planViewingTransition } = require("../../domain/viewingTransitionPlan");
const { emitViewingEvent } = require("./viewingEvents");

/**
 * Changes the status of a locked request, and notifies its parties.
 * @param {import("../../context").Context} context
 * @param {object} viewing The ViewingRequest row, with its associations.
 * @param {import("../../domain/viewingTransitionPlan").Transition & {actorId?: string}} transition
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<void>}
 */
async function transitionViewing(context, viewing, { actorId, ...transition }, transaction) {
  await viewing.update(planViewingTransition(viewing, transition), { transaction });
  await emitViewingEvent(context, { viewing, eventName: viewing.status, actorId }, transaction);
}

/**
 * Stores the expiry or completion of a locked request, if its closesAt has passed.
 * @param {import("../../context").Context} context
 * @param {object} viewing The ViewingRequest row, with its associations.
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<void>}
 */
async function closeViewingIfDue(context, viewing, transaction) {
  const status = getViewingStatus(viewing, context.clock.now());
  if (status === viewing.status) return;
  await viewing.update({ status, remindAt: null }, { transaction });
  await emitViewingEvent(context, { viewing, eventName: status }, transaction);
}

module.exports = { closeViewingIfDue, transitionViewing };
