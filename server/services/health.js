/**
 * Rejects unless the database answers a query.
 * @param {import("../context").Context} context
 * @returns {Promise<void>}
 */
function checkDatabase(context) {
  return context.sequelize.authenticate();
}

module.exports = { checkDatabase };
