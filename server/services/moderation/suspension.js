const { Op } = require("sequelize");
const { NotFoundError } = require("../../domain/errors");
const { assertModerationAction, normalizeReason } = require("../../domain/moderationActions");
const { revokeTokens } = require("../auth/tokens");
const { renderMail } = require("../mail/mailRendering");
const { enqueueMail } = require("../mail/outbox");
const { findPage } = require("../pagination");
const { runAccountRestriction } = require("../profileLocks");
const { cancelOpenViewings } = require("../viewings/viewingCancellation");
const { recordAuditEvent } = require("./auditLog");
const { hideListings, restoreListings } = require("./suspendedListings");

const CANCEL_REASON = "Account no longer available";

async function lockAccount(context, viewer, { id, action }, transaction) {
  const profile = await context.models.Profile.findByPk(id, { lock: true, transaction });
  if (!profile) throw new NotFoundError("User", id);
  assertModerationAction(viewer, "user", profile, action);
  return profile;
}

function recordAccountEvent(context, viewer, { id, action, reason }, transaction) {
  const item = { itemType: "user", itemId: id, subjectUserId: id };
  return recordAuditEvent(context, { ...item, actorId: viewer.id, action, reason }, transaction);
}

// The account cannot open the app while it is suspended, so no setting turns this mail off.
async function mailAccountNotice(context, profile, content, transaction) {
  if (!profile.emailConfirmedAt) return;
  const message = { to: profile.email, ...renderMail(content) };
  await enqueueMail(context, { userId: profile.id, message }, transaction);
}

function buildSuspensionNotice({ config }, reason) {
  return {
    subject: "Your Floorlark account is suspended",
    paragraphs: [
      `A moderator suspended your account. Reason: ${reason}`,
      "You can't sign in, your listings are hidden, and your open viewings were cancelled.",
      `If you think this is a mistake, write to ${config.supportEmail}.`,
    ],
  };
}

const RESTORATION_NOTICE = {
  subject: "Your Floorlark account is restored",
  paragraphs: ["You can sign in again, and the listings that were hidden are back."],
};

/**
 * Revokes an account's tokens, hides its listings and cancels its open viewings.
 *
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{id: string, reason: string}} input
 * @returns {Promise<void>}
 */
function suspendAccount(context, viewer, input) {
  const { id } = input;
  const reason = normalizeReason(input.reason);

  return runAccountRestriction(context, async (transaction) => {
    const profile = await lockAccount(context, viewer, { id, action: "suspend" }, transaction);
    const where = { [Op.or]: [{ seekerId: id }, { providerId: id }] };

    await profile.update({ suspendedAt: context.clock.now() }, { transaction });
    await revokeTokens(context, { userId: profile.id }, transaction);
    await hideListings(context, id, transaction);
    await cancelOpenViewings(
      context,
      { where, reason: CANCEL_REASON, includeAccepted: true },
      transaction,
    );
    await mailAccountNotice(context, profile, buildSuspensionNotice(context, reason), transaction);
    const event = { id, action: "account_suspended", reason };
    await recordAccountEvent(context, viewer, event, transaction);
  });
}

/**
 * Ends a suspension. Cancelled viewings and revoked tokens do not return.
 *
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{id: string}} input
 * @returns {Promise<void>}
 */
function restoreAccount(context, viewer, { id }) {
  return context.sequelize.transaction(async (transaction) => {
    const profile = await lockAccount(context, viewer, { id, action: "restore" }, transaction);

    await profile.update({ suspendedAt: null }, { transaction });
    await restoreListings(context, id, transaction);
    await mailAccountNotice(context, profile, RESTORATION_NOTICE, transaction);
    await recordAccountEvent(context, viewer, { id, action: "account_restored" }, transaction);
  });
}

/**
 * @param {import("../../context").Context} context
 * @param {{cursor?: string, limit: number}} query
 * @returns {Promise<{items: object[], nextCursor: string | null}>} Latest suspension first.
 */
function listSuspendedAccounts(context, { cursor, limit }) {
  return findPage(context.models.Profile, {
    where: { suspendedAt: { [Op.ne]: null }, deletedAt: null },
    sortAttribute: "suspendedAt",
    cursor,
    limit,
  });
}

module.exports = { suspendAccount, restoreAccount, listSuspendedAccounts };
