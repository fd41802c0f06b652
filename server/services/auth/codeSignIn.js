const { parseEmail } = require("../../domain/accountFields");
const { deleteDocumentFiles } = require("../screening/documentFiles");
const { eraseScreeningData } = require("../screening/screeningErasure");
const { redeemCode } = require("./oneTimeCodes");
const { hashPassword } = require("./passwordHashing");
const { createSession } = require("./sessions");
const { revokeTokens } = require("./tokens");

async function replaceCredentials(context, profile, passwordHash, transaction) {
  await profile.update({ passwordHash }, { transaction });
  await revokeTokens(context, { userId: profile.id }, transaction);
}

// Whoever registered an unconfirmed address may be a stranger to its owner. That person's
// consent would otherwise share the screening profile that the owner enters later.
async function eraseRegistrantData(context, profile, transaction) {
  await profile.update({ phone: null, showPhone: false }, { transaction });
  await context.models.ViewingRequest.update(
    { shareScreening: false },
    { where: { seekerId: profile.id }, transaction },
  );
  return eraseScreeningData(context, profile.id, transaction);
}

async function claimAddress(context, viewer, { email, profile }, transaction) {
  const now = context.clock.now();
  if (!profile) {
    const attributes = { email, emailConfirmedAt: now, createdAt: now };
    return { profile: await context.models.Profile.create(attributes, { transaction }) };
  }
  if (profile.emailConfirmedAt) return { profile };

  await profile.update({ emailConfirmedAt: now }, { transaction });
  if (viewer?.id === profile.id) return { profile };

  await replaceCredentials(context, profile, null, transaction);
  const documentKeys = await eraseRegistrantData(context, profile, transaction);
  return { profile, credentialsRevoked: true, documentKeys };
}

/**
 * Signs in the owner of an address, which confirms it. An unknown address gets a new account.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer | null} viewer
 * @param {{email: string, code: string, password?: string}} input `password` replaces the account's
 *   password, which revokes every earlier token.
 * @returns {Promise<import("./sessions").Session>}
 */
async function signInWithCode(context, viewer, input) {
  const email = parseEmail(input.email);
  const passwordHash = input.password && (await hashPassword(context, input.password));

  async function signInOwner(profile, transaction) {
    const claim = await claimAddress(context, viewer, { email, profile }, transaction);
    if (passwordHash) await replaceCredentials(context, claim.profile, passwordHash, transaction);
    return { ...claim, ...(await createSession(context, claim.profile, transaction)) };
  }

  const credentials = { email, code: input.code };
  const { documentKeys = [], ...session } = await redeemCode(context, credentials, signInOwner);
  await deleteDocumentFiles(context, documentKeys);
  return session;
}

module.exports = { signInWithCode };
