// Lock order: account restriction, profile, listing, then viewing request or conversation. A row
// with a foreign key to a profile, such as a notification, takes that profile's shared lock too.

const { AuthenticationError } = require("../domain/errors");

/**
 * @typedef {import("../context").Context} Context
 * @typedef {import("../context").Transaction} Transaction
 */

const RESTRICTION_LOCK_SQL = "SELECT pg_advisory_xact_lock(hashtext('account_restriction'))";

/**
 * Runs a deletion, suspension or block in a transaction, one at a time across all processes. Each
 * locks one profile exclusively and then notifies other accounts, so two of them would deadlock.
 * @template Result
 * @param {Context} context
 * @param {(transaction: Transaction) => Promise<Result>} operation
 * @returns {Promise<Result>}
 */
function runAccountRestriction({ sequelize }, operation) {
  return sequelize.transaction(async (transaction) => {
    await sequelize.query(RESTRICTION_LOCK_SQL, { transaction });
    return operation(transaction);
  });
}

/**
 * Keeps a deletion, suspension or block of these accounts from running during the transaction.
 * Transactions that take this lock do not wait for each other.
 * @param {Context} context
 * @param {string[]} userIds
 * @param {Transaction} transaction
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
 * @param {Context} context
 * @param {string} userId
 * @param {Transaction} transaction
 * @returns {Promise<void>}
 */
async function lockActiveProfile(context, userId, transaction) {
  const lock = transaction.LOCK.NO_KEY_UPDATE;
  assertProfileActive(await context.models.Profile.findByPk(userId, { lock, transaction }));
}

/**
 * Locks the viewer's profile exclusively, and checks the token again: it may have been revoked
 * since the request was authenticated, and its holder must not change the account afterwards.
 * @param {Context} context
 * @param {import("../context").Viewer} viewer
 * @param {Transaction} transaction
 * @returns {Promise<object>} The Profile row.
 */
async function lockViewerProfile(context, viewer, transaction) {
  const { AuthToken, Profile } = context.models;
  const profile = await Profile.findByPk(viewer.id, { lock: true, transaction });
  const token = await AuthToken.findByPk(viewer.tokenId, { transaction });
  if (!token) throw new AuthenticationError();
  return profile;
}

/**
 * @param {Context} context
 * @param {string} email
 * @param {Transaction} transaction
 * @returns {Promise<object | null>} The exclusively locked Profile row.
 */
function lockProfileByEmail(context, email, transaction) {
  return context.models.Profile.findOne({ where: { email }, lock: true, transaction });
}

module.exports = {
  assertProfileActive,
  lockActiveProfile,
  lockProfileByEmail,
  lockProfilesShared,
  lockViewerProfile,
  runAccountRestriction,
};
