const { Op } = require("sequelize");
const { ForbiddenError, NotFoundError } = require("../../domain/errors");
const { findPage } = require("../pagination");
const { lockViewerProfile, runAccountRestriction } = require("../profileLocks");
const { cancelOpenViewings } = require("../viewings/viewingCancellation");

// The blocked user reads this reason, so it does not mention the block.
const CANCEL_REASON = "No longer possible";

/**
 * Blocks a user and cancels the pair's open viewings. Repeating it changes nothing.
 *
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {string} userId
 * @returns {Promise<void>}
 */
function blockUser(context, viewer, userId) {
  const { Profile, UserBlock } = context.models;

  return runAccountRestriction(context, async (transaction) => {
    // Creating a request locks both of its parties, so none is created during this transaction.
    await lockViewerProfile(context, viewer, transaction);
    const blockedUser = await Profile.findOne({
      where: { id: userId, deletedAt: null },
      transaction,
    });
    if (!blockedUser) throw new NotFoundError("User", userId);
    if (blockedUser.id === viewer.id) {
      throw new ForbiddenError("own_account", `userId ${userId} is the caller`);
    }

    await UserBlock.bulkCreate(
      [{ blockerId: viewer.id, blockedId: userId, createdAt: context.clock.now() }],
      { ignoreDuplicates: true, transaction },
    );
    const where = {
      [Op.or]: [
        { seekerId: viewer.id, providerId: userId },
        { seekerId: userId, providerId: viewer.id },
      ],
    };
    await cancelOpenViewings(
      context,
      { where, reason: CANCEL_REASON, includeAccepted: true, actorId: viewer.id },
      transaction,
    );
  });
}

/**
 * Removes the viewer's block. A block in the other direction stays.
 *
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {string} userId
 * @returns {Promise<void>}
 */
async function unblockUser(context, viewer, userId) {
  await context.models.UserBlock.destroy({ where: { blockerId: viewer.id, blockedId: userId } });
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{cursor?: string, limit: number}} query
 * @returns {Promise<{items: object[], nextCursor: string | null}>} UserBlock rows, newest first.
 */
function listBlocks(context, viewer, { cursor, limit }) {
  return findPage(context.models.UserBlock, {
    where: { blockerId: viewer.id },
    include: "blockedUser",
    idAttribute: "blockedId",
    cursor,
    limit,
  });
}

module.exports = { blockUser, unblockUser, listBlocks };
