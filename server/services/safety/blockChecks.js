const { Op } = require("sequelize");
const { ForbiddenError } = require("../../domain/errors");

/**
 * Finds the blocks between `userId` and any of `otherUserIds`, in either direction.
 *
 * @param {import("../../context").Context} context
 * @param {string} userId
 * @param {string[]} otherUserIds
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<{blockerId: string, blockedId: string}[]>}
 */
function findBlocks(context, userId, otherUserIds, transaction) {
  return context.models.UserBlock.findAll({
    attributes: ["blockerId", "blockedId"],
    where: {
      [Op.or]: [
        { blockerId: userId, blockedId: otherUserIds },
        { blockerId: otherUserIds, blockedId: userId },
      ],
    },
    raw: true,
    transaction,
  });
}

/**
 * @param {import("../../context").Context} context
 * @param {string} userIdA
 * @param {string} userIdB
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<boolean>} Whether either user has blocked the other.
 */
async function isBlocked(context, userIdA, userIdB, transaction) {
  const blocks = await findBlocks(context, userIdA, [userIdB], transaction);
  return blocks.length > 0;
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

module.exports = { assertNotBlocked, findBlocks, isBlocked };
