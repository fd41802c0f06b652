const { buildOpenCondition } = require("../viewings/openViewings");
const { emitViewingEvent, publishViewingUpdate } = require("../viewings/viewingEvents");
const { buildViewingIncludes } = require("../viewings/viewingLookup");

/**
 * Refreshes the requests on which a provider can read the seeker's screening data. After a check
 * decision, it also notifies the providers among them who asked for the check.
 * @param {import("../../context").Context} context
 * @param {{seekerId: string, isCheckDecision?: boolean}} change
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<void>}
 */
async function publishScreeningChange(context, { seekerId, isCheckDecision = false }, transaction) {
  const viewings = await context.models.ViewingRequest.findAll({
    where: { seekerId, shareScreening: true, ...buildOpenCondition(context.clock.now()) },
    include: buildViewingIncludes(),
    transaction,
  });
  for (const viewing of viewings) {
    if (isCheckDecision && viewing.checkRequestedAt) {
      await emitViewingEvent(context, { viewing, eventName: "checkDecided" }, transaction);
    } else {
      await publishViewingUpdate(context, viewing, transaction);
    }
  }
}

module.exports = { publishScreeningChange };
