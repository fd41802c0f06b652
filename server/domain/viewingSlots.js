const { schemas } = require("../config/contract");
const { ValidationError } = require("./errors");
const { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } = require("./time");

const MIN_NOTICE_MS = schemas.ViewingSlots["x-min-notice-hours"] * HOUR_MS;
const MAX_ADVANCE_MS = schemas.ViewingSlots["x-max-advance-days"] * DAY_MS;
const VIEWING_DURATION_MS = schemas.ViewingSlots["x-duration-minutes"] * MINUTE_MS;
const REQUEST_LIFETIME_MS = 7 * DAY_MS;
const REMINDER_LEAD_TIMES_MS = [DAY_MS, HOUR_MS];

/** Converts ISO 8601 strings to dates, earliest first. */
function parseSlots(instants) {
  const slots = instants.map((instant) => new Date(instant));
  // The date-time format allows a leap second, which Date does not.
  if (slots.some((slot) => Number.isNaN(slot.getTime()))) {
    throw new ValidationError({ slots: "invalid" });
  }
  return slots.sort((first, second) => first - second);
}

/** Returns the field error code for a list of proposed slots, or null if it is valid. */
function findSlotError(slots, now) {
  if (slots.some((slot) => slot - now < MIN_NOTICE_MS)) return "slot_too_soon";
  if (slots.some((slot) => slot - now > MAX_ADVANCE_MS)) return "slot_too_far";
  if (new Set(slots.map(Number)).size < slots.length) return "slot_duplicate";
  return null;
}

/** Returns the field error code for a provider's choice of slot, or null if it is valid. */
function findChosenSlotError({ slots, chosenSlot }, now) {
  if (chosenSlot === undefined) return "required";
  if (!slots.some((slot) => slot.getTime() === chosenSlot.getTime())) return "slot_not_proposed";
  if (chosenSlot <= now) return "slot_passed";
  return null;
}

function calculateExpiryTime({ slots, createdAt }) {
  return new Date(Math.min(createdAt.getTime() + REQUEST_LIFETIME_MS, Math.max(...slots)));
}

function calculateEndTime(slot) {
  return addMilliseconds(slot, VIEWING_DURATION_MS);
}

/** Uses the longest lead time that is still ahead, or returns null if none is. */
function calculateReminderTime(slot, now) {
  const leadTimeMs = REMINDER_LEAD_TIMES_MS.find((candidateMs) => slot - now > candidateMs);
  return leadTimeMs === undefined ? null : addMilliseconds(slot, -leadTimeMs);
}

module.exports = {
  VIEWING_DURATION_MS,
  calculateEndTime,
  calculateExpiryTime,
  calculateReminderTime,
  findChosenSlotError,
  findSlotError,
  parseSlots,
};
