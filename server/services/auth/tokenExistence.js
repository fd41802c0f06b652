/**
 * @param {import("../../context").Context} context
 * @param {string[]} tokenIds
 * @returns {Promise<Set<string>>} Those of `tokenIds` that have not been revoked.
 */
async function findExistingTokenIds(context, tokenIds) {
  const rows = await context.queryPrepared("SELECT id FROM auth_tokens WHERE id = ANY ($1)", [
    tokenIds,
  ]);
  return new Set(rows.map((row) => row.id));
}

module.exports = { findExistingTokenIds };
