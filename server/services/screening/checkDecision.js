const { ConflictError, ForbiddenError, NotFoundError } = require("../../domain/errors");
const { createNotification } = require("../notifications/notifications");
const { lockProfilesShared } = require("../profileLocks");
const { publishScreeningChange } = require("./screeningEvents");

// The moderator's note may quote the document, so it stays out of mail.
const NOTIFICATION_TEXTS = {
  passed: {
    title: "Background check passed",
    body: "Providers now see this on the requests where you share your screening profile.",
  },
  failed: {
    title: "Background check not passed",
    body: "See the reason in your screening profile. You can send another document.",
  },
};

async function lockCheck(context, checkId, transaction) {
  const { BackgroundCheck } = context.models;
  const check = await BackgroundCheck.findByPk(checkId, { transaction });
  if (!check) return null;
  await lockProfilesShared(context, [check.userId], transaction);
  return BackgroundCheck.findByPk(checkId, { lock: true, transaction });
}

/**
 * Records a moderator's decision on a submitted check, and notifies its owner.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer A moderator.
 * @param {{checkId: string, status: "passed" | "failed", note?: string}} decision
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<object>} The BackgroundCheck row.
 */
async function decideCheck(context, viewer, { checkId, status, note = null }, transaction) {
  const check = await lockCheck(context, checkId, transaction);
  if (!check) throw new NotFoundError("Check", checkId);
  if (check.userId === viewer.id) {
    throw new ForbiddenError("own_item", `Check ${checkId} belongs to the caller`);
  }
  if (check.status !== "submitted") {
    throw new ConflictError("already_decided", `Check ${checkId} has status ${check.status}`);
  }

  await check.update(
    { status, note, reviewedBy: viewer.id, reviewedAt: context.clock.now() },
    { transaction },
  );
  const notification = {
    userId: check.userId,
    category: "listings",
    target: { type: "screening" },
    ...NOTIFICATION_TEXTS[status],
  };
  await createNotification(context, notification, transaction);
  const change = { seekerId: check.userId, isCheckDecision: true };
  await publishScreeningChange(context, change, transaction);
  return check;
}

module.exports = { decideCheck };
