const { QueryTypes } = require("sequelize");

/**
 * @typedef {(value: unknown) => string} Bind Stores a value and returns its placeholder: $1, then
 *   $2, and so on.
 */

/**
 * Builds an SQL statement from fragments that each bind their own values.
 * @param {(bind: Bind) => string} buildSql
 * @returns {{text: string, values: unknown[]}}
 */
function buildStatement(buildSql) {
  const values = [];
  const text = buildSql((value) => `$${values.push(value)}`);
  return { text, values };
}

/**
 * Builds and runs a statement. It is not prepared, so PostgreSQL plans it for its actual values.
 * @param {import("../context").Context} context
 * @param {(bind: Bind) => string} buildSql
 * @param {import("../context").Transaction} [transaction]
 * @returns {Promise<object[]>}
 */
function queryRows(context, buildSql, transaction) {
  const { text, values } = buildStatement(buildSql);
  return context.sequelize.query(text, { bind: values, type: QueryTypes.SELECT, transaction });
}

module.exports = { buildStatement, queryRows };
