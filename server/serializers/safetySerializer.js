const { getFirstName } = require("../domain/names");

function serializeReport(report) {
  return {
    id: report.id,
    targetType: report.targetType,
    targetId: report.targetId,
    reason: report.reason,
    details: report.details,
    status: report.status,
    createdAt: report.createdAt.toISOString(),
    resolvedAt: report.resolvedAt?.toISOString() ?? null,
  };
}

function serializeBlockedUser({ blockedUser, createdAt }) {
  return {
    id: blockedUser.id,
    firstName: getFirstName(blockedUser),
    blockedAt: createdAt.toISOString(),
  };
}

module.exports = { serializeReport, serializeBlockedUser };
