const { createMember } = require("./profiles");

/** Creates an open Report row, by default about a new member and from another new member. */
async function createUserReport(context, overrides = {}) {
  const {
    reporterId = (await createMember(context)).id,
    reportedUserId = (await createMember(context, { displayName: "Daniel Reyes" })).id,
  } = overrides;
  return context.models.Report.create({
    targetType: "user",
    targetId: reportedUserId,
    reason: "scam",
    createdAt: context.clock.now(),
    ...overrides,
    reporterId,
    reportedUserId,
  });
}

module.exports = { createUserReport };
