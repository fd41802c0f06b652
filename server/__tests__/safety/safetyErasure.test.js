const { recordAuditEvent } = require("../../services/moderation/auditLog");
const { createUserReport } = require("../../test/factories/moderation");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let member;

beforeEach(async () => {
  member = await createMember(server.context);
});

const deleteAccount = () => server.requestAs(member).delete("/account").expect(204);

test("deletion removes the account's blocks in both directions", async () => {
  const otherMember = await createMember(server.context);
  await server.requestAs(member).put(`/blocked-users/${otherMember.id}`).expect(204);
  await server.requestAs(otherMember).put(`/blocked-users/${member.id}`).expect(204);

  await deleteAccount();

  expect(await server.context.models.UserBlock.count()).toBe(0);
});

test("deletion keeps the account's reports open, without their text", async () => {
  const report = await createUserReport(server.context, {
    reporterId: member.id,
    details: "Rude.",
  });

  await deleteAccount();

  expect(await report.reload()).toMatchObject({ status: "open", details: null });
});

test("deletion keeps the audit events about the account, without their reasons", async () => {
  await recordAuditEvent(server.context, {
    actorId: (await createModerator(server.context)).id,
    action: "account_suspended",
    itemType: "user",
    itemId: member.id,
    subjectUserId: member.id,
    reason: "Maya Chen sent spam.",
  });

  await deleteAccount();

  expect(await server.context.models.AuditEvent.findAll({ raw: true })).toMatchObject([
    { action: "account_suspended", reason: null },
  ]);
});
