const { createHash, randomBytes } = require("node:crypto");
const { Op } = require("sequelize");
const { AuthenticationError } = require("../../domain/errors");
const { addMilliseconds, DAY_MS, HOUR_MS } = require("../../domain/time");
const { publishEvent } = require("../events");

const TOKEN_IDLE_TIMEOUT_MS = 90 * DAY_MS;

const FIND_TOKEN_SQL = `
  SELECT profiles.id, role, auth_tokens.id AS "tokenId", last_used_at AS "lastUsedAt"
  FROM auth_tokens JOIN profiles ON profiles.id = user_id
  WHERE token_hash = $1 AND last_used_at > $2 AND suspended_at IS NULL AND deleted_at IS NULL`;

const FIND_TOKEN_IDS_SQL = "SELECT id FROM auth_tokens WHERE id = ANY ($1)";

function hashToken(token) {
  return createHash("sha256").update(token).digest("hex");
}

/**
 * Creates a bearer token for an account. Only its hash is stored.
 * @param {import("../../context").Context} context
 * @param {string} userId
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<string>}
 */
async function issueToken(context, userId, transaction) {
  const token = randomBytes(32).toString("base64url");
  const now = context.clock.now();
  await context.models.AuthToken.create(
    { userId, tokenHash: hashToken(token), createdAt: now, lastUsedAt: now },
    { transaction },
  );
  return token;
}

/**
 * Finds the account of a bearer token, or throws an AuthenticationError.
 * @param {import("../../context").Context} context
 * @param {string} token
 * @returns {Promise<import("../../context").Viewer>}
 */
async function authenticateToken(context, token) {
  const now = context.clock.now();
  const idleLimit = addMilliseconds(now, -TOKEN_IDLE_TIMEOUT_MS);
  const [row] = await context.queryPrepared(FIND_TOKEN_SQL, [hashToken(token), idleLimit]);
  if (!row) throw new AuthenticationError();

  // Recording use at most once an hour keeps reads free of writes.
  if (now - row.lastUsedAt > HOUR_MS) {
    await context.models.AuthToken.update({ lastUsedAt: now }, { where: { id: row.tokenId } });
  }
  return { id: row.id, role: row.role, tokenId: row.tokenId };
}

/**
 * @param {import("../../context").Context} context
 * @param {string[]} tokenIds
 * @returns {Promise<Set<string>>} Those of `tokenIds` that have not been revoked.
 */
async function findExistingTokenIds(context, tokenIds) {
  const rows = await context.queryPrepared(FIND_TOKEN_IDS_SQL, [tokenIds]);
  return new Set(rows.map((row) => row.id));
}

/**
 * Revokes an account's tokens and publishes `tokens.revoked`, which closes their sockets.
 * @param {import("../../context").Context} context
 * @param {{userId: string, tokenId?: string, exceptTokenId?: string}} selection One token, all but
 *   one, or all.
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<void>}
 */
async function revokeTokens(context, { userId, tokenId, exceptTokenId }, transaction) {
  const where = { userId };
  if (tokenId) where.id = tokenId;
  if (exceptTokenId) where.id = { [Op.ne]: exceptTokenId };
  await context.models.AuthToken.destroy({ where, transaction });
  await publishEvent(
    context,
    { type: "tokens.revoked", userIds: [userId], payload: { tokenId, exceptTokenId } },
    transaction,
  );
}

module.exports = {
  TOKEN_IDLE_TIMEOUT_MS,
  issueToken,
  authenticateToken,
  findExistingTokenIds,
  revokeTokens,
};
