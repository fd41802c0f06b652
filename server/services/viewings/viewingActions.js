const { ConflictError, ForbiddenError, ValidationError } = require("../../domain/errors");
const { getViewingRole } = require("../../domain/viewingAccess");
const { assertViewingStatus, OPEN_VIEWING_STATUSES } = require("../../domain/viewingStatus");
const { publishEvent } = require("../events");
const { getViewingDetails } = require("./viewingDetails");
const { emitViewingEvent } = require("./viewingEvents");
const { lockOwnViewing } = require("./viewingLookup");
const { transitionViewing } = require("./viewingTransition");

/** @typedef {import("./viewingDetails").ViewingDetails} ViewingDetails */

async function modifyOwnViewing(context, viewer, id, modify) {
  await context.sequelize.transaction(async (transaction) => {
    await modify(await lockOwnViewing(context, viewer, id, transaction), transaction);
  });
  return getViewingDetails(context, viewer, { id });
}

function assertRole(viewing, viewer, expectedRole) {
  if (getViewingRole(viewing, viewer.id) !== expectedRole) {
    throw new ForbiddenError("forbidden", `The action requires the request's ${expectedRole}`);
  }
}

function changeStatus(context, viewer, { id, status, chosenSlot, declineReason, cancelReason }) {
  return modifyOwnViewing(context, viewer, id, (viewing, transaction) => {
    const transition = {
      to: status,
      actor: getViewingRole(viewing, viewer.id),
      actorId: viewer.id,
      now: context.clock.now(),
      chosenSlot: chosenSlot && new Date(chosenSlot),
      declineReason,
      cancelReason,
    };
    return transitionViewing(context, viewing, transition, transaction);
  });
}

function changeConsent(context, viewer, { id, shareScreening }) {
  return modifyOwnViewing(context, viewer, id, async (viewing, transaction) => {
    assertRole(viewing, viewer, "seeker");
    assertViewingStatus(viewing, OPEN_VIEWING_STATUSES, context.clock.now());
    if (viewing.shareScreening === shareScreening) return;
    await viewing.update({ shareScreening }, { transaction });
    await emitViewingEvent(context, { viewing, eventName: "consentChanged" }, transaction);
  });
}

/**
 * Changes either the status or the screening consent.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{id: string, status?: string, chosenSlot?: string, declineReason?: string,
 *   cancelReason?: string, shareScreening?: boolean}} input
 * @returns {Promise<ViewingDetails>}
 */
async function updateViewing(context, viewer, input) {
  const hasStatus = input.status !== undefined;
  const hasConsent = input.shareScreening !== undefined;
  if (hasStatus === hasConsent) {
    throw new ValidationError(
      { status: hasStatus ? "invalid" : "required" },
      "The body must have exactly one of status and shareScreening",
    );
  }
  return hasStatus ? changeStatus(context, viewer, input) : changeConsent(context, viewer, input);
}

/**
 * Asks the seeker for a background check. Asking again changes nothing.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{id: string}} input
 * @returns {Promise<ViewingDetails>}
 */
function requestCheck(context, viewer, { id }) {
  return modifyOwnViewing(context, viewer, id, async (viewing, transaction) => {
    assertRole(viewing, viewer, "provider");
    assertViewingStatus(viewing, ["pending"], context.clock.now());
    if (viewing.checkRequestedAt) return;
    await viewing.update({ checkRequestedAt: context.clock.now() }, { transaction });
    await emitViewingEvent(context, { viewing, eventName: "checkRequested" }, transaction);
  });
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{id: string, rating: number}} input
 * @returns {Promise<ViewingDetails>}
 */
function rateViewing(context, viewer, { id, rating }) {
  return modifyOwnViewing(context, viewer, id, async (viewing, transaction) => {
    assertRole(viewing, viewer, "seeker");
    assertViewingStatus(viewing, ["completed"], context.clock.now());
    if (viewing.rating !== null) {
      throw new ConflictError("viewing_already_rated", `Viewing request ${id} has a rating`);
    }
    // Storing the status keeps the job from asking for a rating that was already given.
    await viewing.update({ rating, status: "completed", remindAt: null }, { transaction });
    await context.models.Profile.increment(
      { ratingCount: 1, ratingSum: rating },
      { where: { id: viewing.providerId }, transaction },
    );
    // An event to the provider would identify the seeker who changed the average.
    const payload = { id: viewing.id, status: viewing.status };
    const event = { type: "request.updated", userIds: [viewer.id], payload };
    await publishEvent(context, event, transaction);
  });
}

module.exports = { rateViewing, requestCheck, updateViewing };
