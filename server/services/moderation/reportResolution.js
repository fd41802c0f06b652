const { NotFoundError } = require("../../domain/errors");
const { assertModerationAction } = require("../../domain/moderationActions");
const { lockProfilesShared } = require("../profileLocks");
const { recordAuditEvent } = require("./auditLog");

// Account deletion locks the profile before its reports, so this uses the same order.
async function lockReport(context, id, transaction) {
  const report = await context.models.Report.findByPk(id, { transaction });
  if (!report) throw new NotFoundError("Report", id);

  const [reportedUser] = await lockProfilesShared(context, [report.reportedUserId], transaction);
  await report.reload({ lock: true, transaction });
  return { report, reportedUser };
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
    const { report, reportedUser } = await lockReport(context, id, transaction);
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
    return report;
  });
}

module.exports = { resolveReport };
