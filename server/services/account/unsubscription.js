/**
 * Switches off mail of one category, for the holder of the link in a notification mail.
 * @param {import("../../context").Context} context
 * @param {{token: string, category: string}} link
 * @returns {Promise<boolean>} Whether `token` belongs to an account.
 */
function unsubscribeFromCategory(context, { token, category }) {
  return context.sequelize.transaction(async (transaction) => {
    const profile = await context.models.Profile.findOne({
      where: { unsubscribeToken: token },
      lock: true,
      transaction,
    });
    if (!profile) return false;
    const notificationSettings = { ...profile.notificationSettings, [category]: false };
    await profile.update({ notificationSettings }, { transaction });
    return true;
  });
}

module.exports = { unsubscribeFromCategory };
