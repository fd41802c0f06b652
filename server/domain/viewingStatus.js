const { ConflictError, ForbiddenError } = require("./errors");

/** Every status change of a viewing request, and who may cause it. */
const VIEWING_TRANSITIONS = [
  { from: "pending", to: "accepted", actors: ["provider"] },
  { from: "pending", to: "declined", actors: ["provider"] },
  // "system" cancels when a listing is withdrawn or an account is blocked, suspended or deleted.
  { from: "pending", to: "cancelled", actors: ["seeker", "system"] },
  { from: "accepted", to: "cancelled", actors: ["seeker", "provider", "system"] },
  // "clock" transitions take effect at closesAt.
  { from: "pending", to: "expired", actors: ["clock"] },
  { from: "accepted", to: "completed", actors: ["clock"] },
];

const OPEN_VIEWING_STATUSES = [...new Set(VIEWING_TRANSITIONS.map(({ from }) => from))];

function canTransitionViewing({ from, to, actor }) {
  return VIEWING_TRANSITIONS.some(
    (transition) =>
      transition.from === from && transition.to === to && transition.actors.includes(actor),
  );
}

/**
 * @throws {ForbiddenError} If no transition lets `actor` set the status `to`.
 * @throws {ConflictError} If one does, but not from the status `from`.
 */
function assertViewingTransition({ from, to, actor }) {
  if (canTransitionViewing({ from, to, actor })) return;
  if (!OPEN_VIEWING_STATUSES.some((status) => canTransitionViewing({ from: status, to, actor }))) {
    throw new ForbiddenError("forbidden", `The ${actor} cannot set status ${to}`);
  }
  throw new ConflictError(
    "viewing_status_conflict",
    `The ${actor} cannot change status ${from} to ${to}`,
  );
}

/** Returns the status at `now`, whether or not the clock transition has been stored yet. */
function getViewingStatus({ status, closesAt }, now) {
  const clockTransition = VIEWING_TRANSITIONS.find(
    ({ from, actors }) => from === status && actors.includes("clock"),
  );
  return clockTransition && closesAt <= now ? clockTransition.to : status;
}

function isViewingOpen(viewing, now) {
  return OPEN_VIEWING_STATUSES.includes(getViewingStatus(viewing, now));
}

/** @throws {ConflictError} Unless the status at `now` is one of `expectedStatuses`. */
function assertViewingStatus(viewing, expectedStatuses, now) {
  const status = getViewingStatus(viewing, now);
  if (!expectedStatuses.includes(status)) {
    throw new ConflictError(
      "viewing_status_conflict",
      `Viewing request ${viewing.id} is ${status}; expected ${expectedStatuses.join(" or ")}`,
    );
  }
}

module.exports = {
  OPEN_VIEWING_STATUSES,
  assertViewingStatus,
  assertViewingTransition,
  canTransitionViewing,
  getViewingStatus,
  isViewingOpen,
};
