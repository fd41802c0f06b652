const { ForbiddenError } = require("../../domain/errors");

/**
 * @param {import("../../context").Context} context
 * @param {string} userIdA
 * @param {string} userIdB
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<boolean>} Whether either user has blocked the other.
 */
async function isBlocked(context, userIdA, userIdB, transaction) {
  const where = { blockerId: [userIdA, userIdB], blockedId: [userIdA, userIdB] };
  return (await context.models.UserBlock.count({ where, transaction })) > 0;
}

/**
 * @param {import("../../context").Context} context
 * @param {string} userIdA
 * @param {string} userIdB
 * @param {import("../../context").Transaction} [transaction]
 * @throws {ForbiddenError} `user_blocked`, which does not reveal the direction of the block.
 */
async function assertNotBlocked(context, userIdA, userIdB, transaction) {
  if (await isBlocked(context, userIdA, userIdB, transaction)) {
    throw new ForbiddenError("user_blocked", `A block exists between ${userIdA} and ${userIdB}`);
  }
}

module.exports = { assertNotBlocked, isBlocked };
