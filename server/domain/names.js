const DELETED_USER_NAME = "Deleted user";
const UNNAMED_USER_NAME = "Member";

/**
 * The name that other members see. An account created by e-mail code has no name until its owner
 * enters one.
 * @param {{displayName: string | null, deletedAt: Date | null}} profile
 * @returns {string}
 */
function getFirstName({ displayName, deletedAt }) {
  if (deletedAt) return DELETED_USER_NAME;
  return displayName?.trim().split(/\s+/)[0] || UNNAMED_USER_NAME;
}

module.exports = { getFirstName };
