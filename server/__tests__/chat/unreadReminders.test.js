const { MINUTE_MS } = require("../../domain/time");
const { markMessagesRead } = require("../../services/chat/messageReading");
const { sendUnreadReminders } = require("../../services/chat/unreadReminders");
const { createChat, createMessage } = require("../../test/factories/chat");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

/** Returns every mail of the test so far. */
async function runJobAfter(minuteCount) {
  server.clock.advanceTime(minuteCount * MINUTE_MS);
  await sendUnreadReminders(server.context);
  return server.deliverMail();
}

test("sends no mail within 10 minutes", async () => {
  await createChat(server.context);

  expect(await runJobAfter(9)).toEqual([]);
});

test("sends one mail for a conversation's unread messages after 10 minutes", async () => {
  const { seeker, provider, conversation } = await createChat(server.context);
  server.clock.advanceTime(5 * MINUTE_MS);
  await createMessage(server.context, conversation, { sender: seeker, body: "We have a dog." });

  expect(await runJobAfter(5)).toMatchObject([
    {
      to: provider.email,
      subject: "2 new messages from Maya",
      text: expect.stringContaining("We have a dog."),
    },
  ]);
});

test("sends no mail for a message that was read", async () => {
  const { provider, conversation } = await createChat(server.context);
  await markMessagesRead(server.context, provider, { conversationId: conversation.id });

  expect(await runJobAfter(10)).toEqual([]);
});

test("sends no second mail while the conversation stays unread", async () => {
  const { seeker, conversation } = await createChat(server.context);
  await runJobAfter(10);
  await createMessage(server.context, conversation, { sender: seeker });

  expect(await runJobAfter(10)).toHaveLength(1);
});

test("sends another mail for a message that arrives after the conversation was read", async () => {
  const { seeker, provider, conversation } = await createChat(server.context);
  await runJobAfter(10);
  await markMessagesRead(server.context, provider, { conversationId: conversation.id });
  await createMessage(server.context, conversation, { sender: seeker });

  expect(await runJobAfter(10)).toHaveLength(2);
});

test("sends no mail about a sender whom the recipient has blocked", async () => {
  const { seeker, provider } = await createChat(server.context);
  await server.requestAs(provider).put(`/blocked-users/${seeker.id}`).expect(204);

  expect(await runJobAfter(10)).toEqual([]);
});

test("stores no notification for a recipient who has deleted the account", async () => {
  const { provider } = await createChat(server.context);
  await server.requestAs(provider).delete("/account").expect(204);

  await runJobAfter(10);

  expect(await server.context.models.Notification.count()).toBe(0);
});

test("sends one mail when two processes run the job at once", async () => {
  await createChat(server.context);
  server.clock.advanceTime(10 * MINUTE_MS);

  await Promise.all([sendUnreadReminders(server.context), sendUnreadReminders(server.context)]);

  expect(await server.deliverMail()).toHaveLength(1);
});
