export const moderationErrorMessages = {
  already_decided: "This was already decided or withdrawn, so nothing changed.",
  stale_revision: "The provider edited this listing while it was open. Review the new version.",
  own_item: "This concerns your own account, so another moderator decides it.",
};
