const { postLogin, signUpMember } = require("../../test/factories/accounts");
const { createChat, createMessage } = require("../../test/factories/chat");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { createCheck } = require("../../test/factories/screening");
const { createViewingWithParties } = require("../../test/factories/viewings");
const { connectSocket } = require("../../test/socketClient");
const { findTablesContaining } = require("../../test/storedData");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

function deleteAccount(member) {
  return server.requestAs(member).delete("/account").expect(204);
}

test("refuses the account's token and password afterwards", async () => {
  const member = await signUpMember(server);

  await deleteAccount(member);

  await server.requestAs(member).get("/account").expect(401);
  await postLogin(server, member).expect(401);
});

test("closes the account's sockets", async () => {
  const member = await createMember(server.context);
  const socket = await connectSocket(server, member);

  await deleteAccount(member);

  expect(await socket.waitForClose()).toBe(4401);
});

test("lets the address sign up again, as a new account", async () => {
  const member = await signUpMember(server);
  await deleteAccount(member);

  const newMember = await signUpMember(server, { email: member.email });

  expect(newMember.id).not.toBe(member.id);
});

test("archives the user's listings", async () => {
  const { provider, listing } = await createViewingWithParties(server.context);

  await deleteAccount(provider);

  expect((await listing.reload()).status).toBe("archived");
});

test.each([
  ["provider", "pending", "Listing withdrawn"],
  ["provider", "accepted", "Listing withdrawn"],
  ["seeker", "pending", "Account deleted"],
  ["seeker", "accepted", "Account deleted"],
])("cancels a %s's %s viewing with the reason %p", async (role, status, cancelReason) => {
  const parties = await createViewingWithParties(server.context, { status });

  await deleteAccount(parties[role]);

  expect(await parties.viewing.reload()).toMatchObject({ status: "cancelled", cancelReason });
});

test("notifies the other party of a cancelled viewing, in the app and by mail", async () => {
  const { seeker, provider } = await createViewingWithParties(server.context, {
    status: "accepted",
  });

  await deleteAccount(seeker);

  const response = await server.requestAs(provider).get("/notifications");
  expect(response.body.items).toMatchObject([{ title: "Viewing cancelled" }]);
  expect(await server.deliverMail()).toMatchObject([{ to: provider.email }]);
});

test("shows the other party of a conversation a deleted user", async () => {
  const { seeker, provider } = await createChat(server.context);

  await deleteAccount(seeker);

  const response = await server.requestAs(provider).get("/conversations");
  expect(response.body.items).toMatchObject([{ otherParty: { firstName: "Deleted user" } }]);
});

test("keeps a reported message until its report is resolved", async () => {
  const { seeker, provider, conversation } = await createChat(server.context);
  const body = "Wire me the deposit first";
  const message = await createMessage(server.context, conversation, { sender: provider, body });
  const { body: report } = await server
    .requestAs(seeker)
    .post("/reports")
    .send({ targetType: "message", targetId: message.id, reason: "scam" });

  await deleteAccount(provider);
  expect(await findTablesContaining(server.context, body)).toEqual(["reports"]);

  await server
    .requestAs(await createModerator(server.context))
    .post(`/moderation/reports/${report.id}/resolve`)
    .send({ status: "upheld" })
    .expect(200);
  expect(await findTablesContaining(server.context, body)).toEqual([]);
});

test("succeeds when a file cannot be deleted", async () => {
  const member = await createMember(server.context);
  await createCheck(server.context, { userId: member.id });
  const failure = new Error("Simulated storage failure");
  jest.spyOn(server.context.documentStorage, "deleteFile").mockRejectedValueOnce(failure);

  await deleteAccount(member);
});
