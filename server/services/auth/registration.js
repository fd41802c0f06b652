const { UniqueConstraintError } = require("sequelize");
const { parseDisplayName, parseEmail } = require("../../domain/accountFields");
const { ConflictError, ValidationError } = require("../../domain/errors");
const { DAY_MS } = require("../../domain/time");
const { lockViewerProfile } = require("../profileLocks");
const { consumeRateLimit } = require("../rateLimits");
const { deleteMailAndCode, enqueueConfirmationCode } = require("./codeRequests");
const { redeemCode } = require("./oneTimeCodes");
const { hashPassword } = require("./passwordHashing");
const { createSession } = require("./sessions");

const CORRECTION_RATE_LIMIT = { name: "email_corrections", limit: 10, windowMs: DAY_MS };

function rethrowAsEmailTaken(error) {
  if (!(error instanceof UniqueConstraintError)) throw error;
  const conflict = new ConflictError("email_taken", "Another account has this e-mail address");
  throw Object.assign(conflict, { fields: { email: "email_taken" } });
}

/**
 * Creates an account with an unconfirmed address, and queues its confirmation code.
 * @param {import("../../context").Context} context
 * @param {{email: string, password: string, displayName: string}} input
 * @returns {Promise<import("./sessions").Session>}
 */
async function registerAccount(context, input) {
  const attributes = {
    email: parseEmail(input.email),
    displayName: parseDisplayName(input.displayName),
    passwordHash: await hashPassword(context, input.password),
    createdAt: context.clock.now(),
  };

  return context.sequelize.transaction(async (transaction) => {
    const { Profile } = context.models;
    const profile = await Profile.create(attributes, { transaction }).catch(rethrowAsEmailTaken);
    await enqueueConfirmationCode(context, profile, transaction);
    return createSession(context, profile, transaction);
  });
}

/**
 * Replaces a mistyped, unconfirmed address, and queues a confirmation code for the new one.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{email: string}} input
 * @returns {Promise<object>} The Profile row.
 */
async function correctEmail(context, viewer, input) {
  const email = parseEmail(input.email);
  await consumeRateLimit(context, CORRECTION_RATE_LIMIT, viewer.id);

  return context.sequelize.transaction(async (transaction) => {
    const profile = await lockViewerProfile(context, viewer, transaction);
    if (profile.emailConfirmedAt) {
      throw new ConflictError("email_already_confirmed", "A confirmed address cannot be changed");
    }
    await deleteMailAndCode(context, profile, transaction);
    // Staff grant and revoke a role by address, so it does not follow the account to another one.
    const role = email === profile.email ? profile.role : "member";
    await profile.update({ email, role }, { transaction }).catch(rethrowAsEmailTaken);
    await enqueueConfirmationCode(context, profile, transaction);
    return profile;
  });
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{code: string}} input
 * @returns {Promise<object>} The Profile row.
 */
async function confirmEmail(context, viewer, { code }) {
  const { email } = await context.models.Profile.findByPk(viewer.id);

  return redeemCode(context, { email, code }, (profile, transaction) => {
    // A concurrent correction may have given the viewer an address that this code does not prove.
    if (profile?.id !== viewer.id) throw new ValidationError({ code: "code_expired" });
    return profile.update({ emailConfirmedAt: context.clock.now() }, { transaction });
  });
}

module.exports = { registerAccount, correctEmail, confirmEmail };
