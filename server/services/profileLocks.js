const { AuthenticationError } = require("../domain/errors");

/**
 * Keeps a deletion, suspension or block of these accounts from running during the transaction.
 * Transactions that take this lock do not wait for each other.
 * @param {import("../context").Context} context
 * @param {string[]} userIds
 * @param {import("../context").Transaction} transaction
 * @returns {Promise<object[]>} The Profile rows, in the order of `userIds`.
 */
async function lockProfilesShared(context, userIds, transaction) {
  const profiles = await context.models.Profile.findAll({
    where: { id: userIds },
    order: ["id"],
    lock: transaction.LOCK.KEY_SHARE,
    transaction,
  });
  return userIds.map((userId) => profiles.find((profile) => profile.id === userId));
}

/**
 * @param {object} profile The caller's locked Profile row.
 * @throws {AuthenticationError} If it was deleted or suspended after the token was checked.
 */
function assertProfileActive(profile) {
  if (profile.deletedAt || profile.suspendedAt) throw new AuthenticationError();
}

/**
 * Serializes the caller's writes, and keeps them from storing data after the account's deletion.
 * @param {import("../context").Context} context
 * @param {string} userId
 * @param {import("../context").Transaction} transaction
 * @returns {Promise<void>}
 */
async function lockActiveProfile(context, userId, transaction) {
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  assertProfileActive(await context.models.Profile.findByPk(userId, { lock, transaction }));
}

module.exports = { assertProfileActive, lockActiveProfile, lockProfilesShared };
