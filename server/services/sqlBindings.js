/**
 * Collects the bind values of an SQL statement that is assembled from fragments.
 * @returns {{values: unknown[], bind: (value: unknown) => string}} bind stores a value and returns
 *   its placeholder: $1, then $2, and so on.
 */
function createBindings() {
  const values = [];
  return { values, bind: (value) => `$${values.push(value)}` };
}

module.exports = { createBindings };
