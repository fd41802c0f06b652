const { Op } = require("sequelize");

/**
 * Erases the blocks of a deleted account and the free text that may name it. Open reports about the
 * account keep their text, and their copy of a reported message, until they are resolved.
 *
 * @param {import("../../context").Context} context
 * @param {string} userId
 * @param {import("../../context").Transaction} transaction
 */
async function eraseSafetyData(context, userId, transaction) {
  const { AuditEvent, Report, UserBlock } = context.models;
  const resolvedAboutUser = { reportedUserId: userId, status: { [Op.ne]: "open" } };

  await UserBlock.destroy({
    where: { [Op.or]: [{ blockerId: userId }, { blockedId: userId }] },
    transaction,
  });
  await Report.update(
    { details: null },
    { where: { [Op.or]: [{ reporterId: userId }, resolvedAboutUser] }, transaction },
  );
  await AuditEvent.update(
    { reason: null },
    { where: { subjectUserId: userId, reason: { [Op.ne]: null } }, transaction },
  );
}

module.exports = { eraseSafetyData };
