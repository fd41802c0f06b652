const { createHash } = require("node:crypto");
const { RateLimitError } = require("../domain/errors");
const { addMilliseconds } = require("../domain/time");

/** @typedef {{name: string, limit: number, windowMs: number}} RateLimitRule */

// Parameters: key hash, cost, end of a new window, current time, limit. No row means refusal.
const CONSUME_SQL = `
  INSERT INTO rate_limits AS counter (key_hash, hit_count, expires_at) VALUES ($1, $2, $3)
  ON CONFLICT (key_hash) DO UPDATE SET
    hit_count = CASE WHEN counter.expires_at <= $4 THEN $2 ELSE counter.hit_count + $2 END,
    expires_at = CASE WHEN counter.expires_at <= $4 THEN $3 ELSE counter.expires_at END
  WHERE counter.expires_at <= $4 OR counter.hit_count + $2 <= $5
  RETURNING hit_count`;

function hashKey(rule, subject) {
  return createHash("sha256").update(`${rule.name}:${subject}`).digest("base64url");
}

/**
 * Counts an action against a fixed window that all server processes share, and throws a
 * RateLimitError when the window is full. Refused actions are not counted.
 * @param {import("../context").Context} context
 * @param {RateLimitRule} rule
 * @param {string} subject An account id, e-mail address or IP address. It is stored hashed.
 * @param {{cost?: number, transaction?: import("../context").Transaction}} [options] With a
 *   transaction, a rollback also undoes the count.
 * @returns {Promise<void>}
 */
async function consumeRateLimit(context, rule, subject, { cost = 1, transaction } = {}) {
  if (cost > rule.limit) throw new RateLimitError(rule);
  const now = context.clock.now();
  const bind = [hashKey(rule, subject), cost, addMilliseconds(now, rule.windowMs), now, rule.limit];

  const rows = transaction
    ? await context.sequelize.query(CONSUME_SQL, { bind, transaction, type: "SELECT" })
    : await context.queryPrepared(CONSUME_SQL, bind);
  if (rows.length === 0) throw new RateLimitError(rule);
}

/**
 * Clears a subject's count.
 * @param {import("../context").Context} context
 * @param {RateLimitRule} rule
 * @param {string} subject
 * @returns {Promise<void>}
 */
async function resetRateLimit(context, rule, subject) {
  await context.queryPrepared("DELETE FROM rate_limits WHERE key_hash = $1", [
    hashKey(rule, subject),
  ]);
}

module.exports = { consumeRateLimit, resetRateLimit };
