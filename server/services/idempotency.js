const { addMilliseconds, DAY_MS } = require("../domain/time");

// On a conflict, the no-op update waits for the first request's transaction and returns its row.
const CLAIM_KEY_SQL = `
  INSERT INTO idempotency_keys (user_id, operation, key, expires_at)
  VALUES ($userId, $operation, $key, $expiresAt)
  ON CONFLICT (user_id, operation, key) DO UPDATE SET key = EXCLUDED.key
  RETURNING result`;

const STORE_RESULT_SQL = `
  UPDATE idempotency_keys SET result = $result
  WHERE user_id = $userId AND operation = $operation AND key = $key`;

/**
 * Runs `create` in a transaction, at most once for an Idempotency-Key. The key commits with the
 * write, so a retry after a crash or a lost response returns the first result.
 * @template Result
 * @param {import("../context").Context} context
 * @param {{userId: string, operation: string, key?: string}} scope Without a key, `create` runs.
 * @param {(transaction: import("../context").Transaction) => Promise<Result>} create Its result is
 *   stored as JSON, so it holds ids and no personal data.
 * @returns {Promise<Result>}
 */
function createOnce(context, { userId, operation, key }, create) {
  const { sequelize, clock } = context;
  if (!key) return sequelize.transaction(create);

  return sequelize.transaction(async (transaction) => {
    const [[claim]] = await sequelize.query(CLAIM_KEY_SQL, {
      bind: { userId, operation, key, expiresAt: addMilliseconds(clock.now(), DAY_MS) },
      transaction,
    });
    if (claim.result) return claim.result.value;

    const value = await create(transaction);
    await sequelize.query(STORE_RESULT_SQL, {
      bind: { userId, operation, key, result: JSON.stringify({ value }) },
      transaction,
    });
    return value;
  });
}

module.exports = { createOnce };
