const { NotFoundError } = require("../../domain/errors");
const { assertModerationAction } = require("../../domain/moderationActions");
const { createNotification } = require("../notifications/notifications");
const { lockProfilesShared } = require("../profileLocks");
const { recordAuditEvent } = require("./auditLog");

const TARGET_NOUNS = { listing: "listing", user: "person", message: "message" };
const OUTCOME_TEXTS = {
  upheld: "agreed with you. Thank you for telling us.",
  dismissed: "found nothing that breaks our rules.",
};

// Account deletion locks the profile before its reports, so this uses the same order.
async function lockReport(context, id, transaction) {
  const report = await context.models.Report.findByPk(id, { transaction });
  if (!report) throw new NotFoundError("Report", id);

  const userIds = [report.reporterId, report.reportedUserId];
  const [reporter, reportedUser] = await lockProfilesShared(context, userIds, transaction);
  await report.reload({ lock: true, transaction });
  return { report, reporter, reportedUser };
}

// The text names neither the reported account nor a sanction.
function notifyReporter(context, { reporterId, targetType, status }, transaction) {
  const content = {
    userId: reporterId,
    category: targetType === "listing" ? "listings" : "messages",
    title: "We reviewed your report",
    body: `A moderator looked into the ${TARGET_NOUNS[targetType]} you reported and ${OUTCOME_TEXTS[status]}`,
    target: { type: "report" },
    mail: false,
  };
  return createNotification(context, content, transaction);
}

/**
 * Closes a report, which ends the retention of the text that it kept as evidence.
 *
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{id: string, status: "upheld" | "dismissed"}} input
 * @returns {Promise<object>} The Report row.
 */
function resolveReport(context, viewer, { id, status }) {
  return context.sequelize.transaction(async (transaction) => {
    const { report, reporter, reportedUser } = await lockReport(context, id, transaction);
    assertModerationAction(viewer, "report", report, "resolve");

    const details = reportedUser.deletedAt ? null : report.details;
    await report.update(
      { status, details, messageBody: null, resolvedAt: context.clock.now() },
      { transaction },
    );
    const event = {
      actorId: viewer.id,
      action: `report_${status}`,
      itemType: "report",
      itemId: id,
      subjectUserId: reportedUser.id,
    };
    await recordAuditEvent(context, event, transaction);
    if (!reporter.deletedAt) await notifyReporter(context, report, transaction);
    return report;
  });
}

module.exports = { resolveReport };
