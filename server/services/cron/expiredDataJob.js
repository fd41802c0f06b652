const { Op } = require("sequelize");
const { addMilliseconds, HOUR_MS } = require("../../domain/time");
const { TOKEN_IDLE_TIMEOUT_MS } = require("../auth/tokens");

/**
 * Deletes expired tokens, codes, idempotency keys and rate limit windows, and the temporary uploads
 * that a killed process left.
 * @param {import("../../context").Context} context
 * @returns {Promise<void>}
 */
async function deleteExpiredData({ clock, models, queryPrepared, uploadStorage }) {
  const now = clock.now();
  for (const tableName of ["one_time_codes", "idempotency_keys", "rate_limits"]) {
    await queryPrepared(`DELETE FROM ${tableName} WHERE expires_at <= $1`, [now]);
  }
  await models.AuthToken.destroy({
    where: { lastUsedAt: { [Op.lte]: addMilliseconds(now, -TOKEN_IDLE_TIMEOUT_MS) } },
  });
  for await (const key of uploadStorage.listKeysOlderThan(addMilliseconds(now, -HOUR_MS))) {
    await uploadStorage.deleteFile(key);
  }
}

module.exports = { name: "expiredData", schedule: "17 * * * *", run: deleteExpiredData };
