/**
 * Erases the favourites, saved searches and pending alerts of a deleted account.
 * @param {import("../../context").Context} context
 * @param {string} userId
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<void>}
 */
async function eraseSavedData({ models, sequelize }, userId, transaction) {
  await models.Favourite.destroy({ where: { userId }, transaction });
  await models.SavedSearch.destroy({ where: { userId }, transaction });
  await sequelize.query("DELETE FROM alert_digests WHERE user_id = $1", {
    bind: [userId],
    transaction,
  });
}

module.exports = { eraseSavedData };
