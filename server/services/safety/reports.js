const { ForbiddenError, NotFoundError } = require("../../domain/errors");
const { DAY_MS } = require("../../domain/time");
const { createOnce } = require("../idempotency");
const { lockActiveProfile } = require("../profileLocks");
const { consumeRateLimit } = require("../rateLimits");

const REPORT_RATE_LIMIT = { name: "reports", limit: 100, windowMs: DAY_MS };

const UPSERT_REPORT_SQL = `
  INSERT INTO reports
    (reporter_id, target_type, target_id, reported_user_id, reason, details, message_body, created_at)
  VALUES
    ($reporterId, $targetType, $targetId, $reportedUserId, $reason, $details, $messageBody, $now)
  ON CONFLICT (target_id, reporter_id) WHERE status = 'open'
  DO UPDATE SET reason = EXCLUDED.reason, details = coalesce(EXCLUDED.details, reports.details)
  RETURNING id`;

// A listing that has been verified stays visible in Saved, chats and viewings in any status.
async function findListingTarget({ models }, viewer, id) {
  const listing = await models.Listing.findByPk(id);
  if (!listing?.firstVerifiedAt) return null;
  return { reportedUserId: listing.providerId, messageBody: null };
}

async function findUserTarget({ models }, viewer, id) {
  const profile = await models.Profile.findOne({ where: { id, deletedAt: null } });
  return profile && { reportedUserId: profile.id, messageBody: null };
}

async function findMessageTarget({ models }, viewer, id) {
  const message = await models.Message.findByPk(id);
  if (!message?.body) return null;
  const { seekerId, providerId } = await models.Conversation.findByPk(message.conversationId);
  if (![seekerId, providerId].includes(viewer.id)) return null;
  return { reportedUserId: message.senderId, messageBody: message.body };
}

// Each returns null for a target that is absent or not visible to the viewer.
const TARGET_FINDERS = {
  listing: findListingTarget,
  user: findUserTarget,
  message: findMessageTarget,
};

/**
 * Files a report, or updates the viewer's open report on the same target.
 *
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{targetType: keyof typeof TARGET_FINDERS, targetId: string, reason: string,
 *   details?: string, idempotencyKey?: string}} input
 * @returns {Promise<object>} The Report row.
 */
async function createReport(context, viewer, input) {
  const { targetType, targetId, reason, idempotencyKey } = input;
  const target = await TARGET_FINDERS[targetType](context, viewer, targetId);
  if (!target) throw new NotFoundError(`Report target ${targetType}`, targetId);
  if (target.reportedUserId === viewer.id) {
    throw new ForbiddenError("own_account", `${targetType} ${targetId} belongs to the caller`);
  }

  const bind = {
    ...target,
    reporterId: viewer.id,
    targetType,
    targetId,
    reason,
    details: input.details?.trim() || null,
    now: context.clock.now(),
  };
  const scope = { userId: viewer.id, operation: "createReport", key: idempotencyKey };
  const reportId = await createOnce(context, scope, async (transaction) => {
    await lockActiveProfile(context, viewer.id, transaction);
    await consumeRateLimit(context, REPORT_RATE_LIMIT, viewer.id, { transaction });
    const [[row]] = await context.sequelize.query(UPSERT_REPORT_SQL, { bind, transaction });
    return row.id;
  });
  return context.models.Report.findByPk(reportId);
}

module.exports = { REPORT_RATE_LIMIT, createReport };
