const { randomUUID } = require("node:crypto");
const { Op } = require("sequelize");
const { parseEmail } = require("../../domain/accountFields");
const { deleteMailAndCode } = require("../auth/codeRequests");
const { redeemCode } = require("../auth/oneTimeCodes");
const { revokeTokens } = require("../auth/tokens");
const { eraseListings } = require("../listings/listingErasure");
const { WITHDRAWAL_REASON } = require("../listings/listingLifecycle");
const { deleteUnreferencedPhotoFiles } = require("../photos/photoFiles");
const { lockProfileByEmail, lockViewerProfile, runAccountRestriction } = require("../profileLocks");
const { eraseSafetyData } = require("../safety/safetyErasure");
const { eraseSavedData } = require("../saved/savedErasure");
const { deleteDocumentFiles } = require("../screening/documentFiles");
const { eraseScreeningData } = require("../screening/screeningErasure");
const { cancelOpenViewings } = require("../viewings/viewingCancellation");
const { eraseViewingText } = require("../viewings/viewingErasure");

async function eraseIdentity(context, profile, transaction) {
  await deleteMailAndCode(context, profile, transaction);
  await revokeTokens(context, { userId: profile.id }, transaction);
  await profile.update(
    {
      email: null,
      emailConfirmedAt: null,
      passwordHash: null,
      displayName: null,
      phone: null,
      showPhone: false,
      unsubscribeToken: randomUUID(),
      deletedAt: context.clock.now(),
    },
    { transaction },
  );
}

async function cancelViewings(context, userId, transaction) {
  const cancellations = [
    { where: { providerId: userId }, reason: WITHDRAWAL_REASON },
    { where: { seekerId: userId }, reason: "Account deleted" },
  ];
  for (const cancellation of cancellations) {
    const options = { ...cancellation, includeAccepted: true, actorId: userId };
    await cancelOpenViewings(context, options, transaction);
  }
}

// Other users' notifications and mail quote this user's name or words when actorId is set.
async function eraseCorrespondence({ models, sequelize }, userId, transaction) {
  await models.Message.update({ body: null }, { where: { senderId: userId }, transaction });
  await models.Notification.destroy({
    where: { [Op.or]: [{ userId }, { actorId: userId }] },
    transaction,
  });
  await models.QueuedMail.destroy({ where: { actorId: userId }, transaction });
  await sequelize.query("DELETE FROM idempotency_keys WHERE user_id = $1", {
    bind: [userId],
    transaction,
  });
}

// The identity goes first, so that no cancellation notice can contain the user's name or address.
async function eraseAccountRows(context, profile, transaction) {
  await eraseIdentity(context, profile, transaction);
  const photoPaths = await eraseListings(context, profile.id, transaction);
  await cancelViewings(context, profile.id, transaction);
  await eraseViewingText(context, profile.id, transaction);
  const documentKeys = await eraseScreeningData(context, profile.id, transaction);
  await eraseSavedData(context, profile.id, transaction);
  await eraseSafetyData(context, profile.id, transaction);
  await eraseCorrespondence(context, profile.id, transaction);
  return { photoPaths, documentKeys };
}

async function deleteAccountFiles(context, { photoPaths, documentKeys }) {
  await deleteUnreferencedPhotoFiles(context, photoPaths);
  await deleteDocumentFiles(context, documentKeys);
}

/**
 * Erases the viewer's personal data in one transaction, and the viewer's files after its commit.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @returns {Promise<void>}
 */
async function deleteAccount(context, viewer) {
  const files = await runAccountRestriction(context, async (transaction) => {
    const profile = await lockViewerProfile(context, viewer, transaction);
    return eraseAccountRows(context, profile, transaction);
  });
  await deleteAccountFiles(context, files);
}

/**
 * Deletes the account of an address for a caller who has its one-time code and no token.
 * @param {import("../../context").Context} context
 * @param {{email: string, code: string}} input
 * @returns {Promise<boolean>} Whether the address had an account.
 */
async function deleteAccountWithCode(context, input) {
  const credentials = { email: parseEmail(input.email), code: input.code.trim() };
  // A transaction of its own, because the restriction lock must precede the profile's.
  await redeemCode(context, credentials);
  const files = await runAccountRestriction(context, async (transaction) => {
    const profile = await lockProfileByEmail(context, credentials.email, transaction);
    return profile && eraseAccountRows(context, profile, transaction);
  });
  if (!files) return false;
  await deleteAccountFiles(context, files);
  return true;
}

module.exports = { deleteAccount, deleteAccountWithCode };
