const { Op } = require("sequelize");
const { OPEN_VIEWING_STATUSES } = require("../../domain/viewingStatus");
const { lockProfilesShared } = require("../profileLocks");
const { buildOpenCondition } = require("./openViewings");
const { buildViewingIncludes } = require("./viewingLookup");
const { transitionViewing } = require("./viewingTransition");

/** Locks the parties before their requests, for the reason given at `lockViewing`. */
async function lockViewings(context, where, transaction) {
  const { ViewingRequest } = context.models;
  const attributes = ["seekerId", "providerId"];
  const pairs = await ViewingRequest.findAll({ attributes, where, transaction });
  const partyIds = pairs.flatMap(({ seekerId, providerId }) => [seekerId, providerId]);
  await lockProfilesShared(context, [...new Set(partyIds)], transaction);

  return ViewingRequest.findAll({
    where,
    include: buildViewingIncludes(),
    order: ["id"],
    lock: { level: transaction.LOCK.UPDATE, of: ViewingRequest },
    transaction,
  });
}

/**
 * Cancels requests as the consequence of another change, in that change's transaction.
 * @param {import("../../context").Context} context
 * @param {object} cancellation
 * @param {import("sequelize").WhereOptions} cancellation.where On listingId, seekerId, providerId.
 * @param {string} cancellation.reason Shown to both parties.
 * @param {boolean} [cancellation.includeAccepted] Otherwise only pending requests are cancelled.
 * @param {string} [cancellation.actorId] The account that made the change, which is not notified.
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<void>}
 */
async function cancelOpenViewings(context, cancellation, transaction) {
  const { where, reason, includeAccepted = false, actorId } = cancellation;
  const now = context.clock.now();
  const statuses = includeAccepted ? OPEN_VIEWING_STATUSES : ["pending"];
  const openCondition = { [Op.and]: [where, buildOpenCondition(now, statuses)] };
  const viewings = await lockViewings(context, openCondition, transaction);

  const transition = { to: "cancelled", actor: "system", actorId, cancelReason: reason, now };
  for (const viewing of viewings) {
    await transitionViewing(context, viewing, transition, transaction);
  }
}

module.exports = { cancelOpenViewings };
