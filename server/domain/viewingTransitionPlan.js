const { ValidationError } = require("./errors");
const { calculateEndTime, calculateReminderTime, findChosenSlotError } = require("./viewingSlots");
const { assertViewingTransition, getViewingStatus } = require("./viewingStatus");

/**
 * @typedef {object} Transition
 * @property {"accepted" | "declined" | "cancelled"} to
 * @property {"seeker" | "provider" | "system"} actor
 * @property {Date} now
 * @property {Date} [chosenSlot]
 * @property {string} [declineReason]
 * @property {string} [cancelReason]
 */

function planAcceptance(viewing, { chosenSlot, now }) {
  const errorCode = findChosenSlotError({ slots: viewing.slots, chosenSlot }, now);
  if (errorCode) throw new ValidationError({ chosenSlot: errorCode });
  return {
    chosenSlot,
    closesAt: calculateEndTime(chosenSlot),
    remindAt: calculateReminderTime(chosenSlot, now),
  };
}

function planDecline(viewing, { declineReason = "", now }) {
  if (declineReason.trim() === "") throw new ValidationError({ declineReason: "required" });
  return { declineReason: declineReason.trim(), closesAt: now };
}

function planCancellation(viewing, { actor, cancelReason = "", now }) {
  if (actor === "provider" && cancelReason.trim() === "") {
    throw new ValidationError({ cancelReason: "required" });
  }
  return {
    cancelReason: cancelReason.trim() || null,
    cancelledBy: actor === "system" ? null : actor,
    closesAt: now,
    remindAt: null,
  };
}

const PLANNERS = { accepted: planAcceptance, declined: planDecline, cancelled: planCancellation };

/**
 * Validates a transition and returns the attributes that it changes.
 * @param {object} viewing
 * @param {Transition} transition
 */
function planViewingTransition(viewing, transition) {
  const { to, actor, now } = transition;
  assertViewingTransition({ from: getViewingStatus(viewing, now), to, actor });
  return { status: to, ...PLANNERS[to](viewing, transition) };
}

module.exports = { planViewingTransition };
