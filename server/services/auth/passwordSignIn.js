const { parseEmail } = require("../../domain/accountFields");
const { AuthenticationError, ValidationError } = require("../../domain/errors");
const { MINUTE_MS } = require("../../domain/time");
const { lockProfileByEmail, lockViewerProfile } = require("../profileLocks");
const { consumeRateLimit, resetRateLimit } = require("../rateLimits");
const { hashPassword, isPasswordCorrect } = require("./passwordHashing");
const { createSession, revokeOtherSessions } = require("./sessions");

const ATTEMPT_RATE_LIMIT = { name: "password_attempts", limit: 10, windowMs: 15 * MINUTE_MS };

// The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
async function checkPassword(context, { email, password, passwordHash }) {
  await consumeRateLimit(context, ATTEMPT_RATE_LIMIT, email);
  const isCorrect = await isPasswordCorrect(context, password, passwordHash);
  if (isCorrect) await resetRateLimit(context, ATTEMPT_RATE_LIMIT, email);
  return isCorrect;
}

function createCredentialsError() {
  return new AuthenticationError("invalid_credentials", "The e-mail address or password is wrong");
}

/**
 * @param {import("../../context").Context} context
 * @param {{email: string, password: string}} input
 * @returns {Promise<import("./sessions").Session>}
 */
async function signInWithPassword(context, input) {
  const email = parseEmail(input.email);
  const { passwordHash } = (await context.models.Profile.findOne({ where: { email } })) ?? {};
  const isCorrect = await checkPassword(context, { email, password: input.password, passwordHash });
  if (!isCorrect) throw createCredentialsError();

  return context.sequelize.transaction(async (transaction) => {
    // The comparison is slow and holds no lock, so the password may have been revoked meanwhile.
    const profile = await lockProfileByEmail(context, email, transaction);
    if (profile?.passwordHash !== passwordHash) throw createCredentialsError();
    return createSession(context, profile, transaction);
  });
}

async function assertCurrentPassword(context, viewer, password) {
  const { email, passwordHash } = await context.models.Profile.findByPk(viewer.id);
  if (passwordHash === null) return;
  if (!password) throw new ValidationError({ currentPassword: "required" });
  const isCorrect = await checkPassword(context, { email, password, passwordHash });
  if (!isCorrect) throw new ValidationError({ currentPassword: "password_incorrect" });
}

/**
 * Sets the viewer's password and revokes the account's other tokens.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{currentPassword?: string, newPassword: string}} input An account that has no password
 *   needs no `currentPassword`.
 * @returns {Promise<object>} The Profile row.
 */
async function changePassword(context, viewer, { currentPassword, newPassword }) {
  await assertCurrentPassword(context, viewer, currentPassword);
  const passwordHash = await hashPassword(context, newPassword, "newPassword");

  return context.sequelize.transaction(async (transaction) => {
    const profile = await lockViewerProfile(context, viewer, transaction);
    await revokeOtherSessions(context, viewer, transaction);
    return profile.update({ passwordHash }, { transaction });
  });
}

module.exports = { signInWithPassword, changePassword };
