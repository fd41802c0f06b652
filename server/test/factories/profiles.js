const { randomUUID } = require("node:crypto");
const { issueToken } = require("../../services/auth/tokens");

/** Creates a Profile row with a confirmed address, and adds a bearer `token` to it. */
async function createMember(context, overrides = {}) {
  const now = context.clock.now();
  const profile = await context.models.Profile.create({
    email: `member-${randomUUID()}@example.com`,
    emailConfirmedAt: now,
    displayName: "Maya Chen",
    createdAt: now,
    ...overrides,
  });
  return Object.assign(profile, { token: await issueToken(context, profile.id) });
}

function createModerator(context, overrides = {}) {
  return createMember(context, { displayName: "Morgan Lee", role: "moderator", ...overrides });
}

module.exports = { createMember, createModerator };
