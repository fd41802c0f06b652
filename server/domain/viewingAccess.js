const { canSubmitCheck } = require("./screening");
const { canTransitionViewing, getViewingStatus, isViewingOpen } = require("./viewingStatus");

/** Returns "seeker" or "provider", or null if `userId` is not a party to the request. */
function getViewingRole(viewing, userId) {
  if (viewing.seekerId === userId) return "seeker";
  if (viewing.providerId === userId) return "provider";
  return null;
}

function getOtherRole(role) {
  return role === "seeker" ? "provider" : "seeker";
}

function canReadScreening({ viewing, role, now }) {
  return role === "provider" && viewing.shareScreening && isViewingOpen(viewing, now);
}

/**
 * `screening` is null when the viewer may not read it. The actions then do not depend on the
 * check status, which they would otherwise disclose.
 */
function listAllowedActions({ viewing, role, screening, now }) {
  const status = getViewingStatus(viewing, now);
  const canTransitionTo = (to) => canTransitionViewing({ from: status, to, actor: role });
  const isAllowedByAction = {
    accept: canTransitionTo("accepted"),
    decline: canTransitionTo("declined"),
    cancel: canTransitionTo("cancelled"),
    change_consent: role === "seeker" && isViewingOpen(viewing, now),
    request_check:
      role === "provider" &&
      status === "pending" &&
      viewing.checkRequestedAt === null &&
      canSubmitCheck(screening?.latestCheck),
    add_to_calendar: status === "accepted",
    rate:
      role === "seeker" &&
      status === "completed" &&
      viewing.rating === null &&
      viewing.provider.deletedAt === null,
    chat: viewing[getOtherRole(role)].deletedAt === null,
  };
  return Object.keys(isAllowedByAction).filter((action) => isAllowedByAction[action]);
}

module.exports = { canReadScreening, getOtherRole, getViewingRole, listAllowedActions };
