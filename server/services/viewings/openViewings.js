const { Op } = require("sequelize");
const { OPEN_VIEWING_STATUSES } = require("../../domain/viewingStatus");

/**
 * Builds the `where` for requests that are open at `now`, whether or not the expiry job has run.
 * @param {Date} now
 * @param {string | string[]} [status] "pending", "accepted" or both.
 * @returns {import("sequelize").WhereOptions}
 */
function buildOpenCondition(now, status = OPEN_VIEWING_STATUSES) {
  return { status, closesAt: { [Op.gt]: now } };
}

/**
 * @param {import("../../context").Context} context
 * @param {{listingId: string, seekerId: string}} pair
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<object | null>} The seeker's pending or accepted ViewingRequest row.
 */
function findOpenViewing(context, { listingId, seekerId }, transaction) {
  return context.models.ViewingRequest.findOne({
    where: { listingId, seekerId, ...buildOpenCondition(context.clock.now()) },
    transaction,
  });
}

module.exports = { buildOpenCondition, findOpenViewing };
