const { ConflictError } = require("./errors");

const TRANSITIONS = {
  submit: { from: ["draft", "rejected"], to: "pending" },
  relist: { from: ["archived"], to: "pending" },
  revise: { from: ["verified"], to: "pending" },
  verify: { from: ["pending"], to: "verified" },
  reject: { from: ["pending"], to: "rejected" },
  takeDown: { from: ["verified", "pending", "archived"], to: "rejected" },
  archive: { from: ["draft", "pending", "verified", "rejected"], to: "archived" },
};

const PROVIDER_TRANSITIONS = ["submit", "relist", "archive"];

const AVAILABILITY_BY_STATUS = { verified: "available", pending: "updating" };

function canTransition(status, transition) {
  return TRANSITIONS[transition].from.includes(status);
}

/** @throws {ConflictError} When `transition` does not start at `status`. */
function getNextListingStatus(status, transition) {
  if (!canTransition(status, transition)) {
    throw new ConflictError(
      "listing_status_conflict",
      `Transition ${transition} is not allowed for a listing with status ${status}`,
    );
  }
  return TRANSITIONS[transition].to;
}

/** A submitted listing is in review or in Browse, so every edit must leave it complete. */
function isSubmitted(status) {
  return status === "pending" || status === "verified";
}

/** Other people's records can refer to any listing that was ever submitted. */
function isDeletable(status) {
  return status === "draft";
}

function getProviderActions(status) {
  return [
    "edit",
    ...PROVIDER_TRANSITIONS.filter((transition) => canTransition(status, transition)),
    "duplicate",
    ...(isDeletable(status) ? ["delete"] : []),
  ];
}

/** What Saved, chats and viewings say about a listing that was verified before. */
function getAvailability(status) {
  return AVAILABILITY_BY_STATUS[status] ?? "unavailable";
}

module.exports = {
  TRANSITIONS,
  getNextListingStatus,
  isSubmitted,
  isDeletable,
  getProviderActions,
  getAvailability,
};
