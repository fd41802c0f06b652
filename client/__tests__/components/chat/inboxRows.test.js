import { buildInboxRows } from "../../../src/components/chat/inboxRows";
import { getThreadKey } from "../../../src/utils/threads";
import { buildConversation, buildMessage, buildThread, OWN_ID } from "../../../test/factories/chat";

const NEW_THREAD = buildThread({
  conversationId: null,
  otherParty: { id: "provider-2", firstName: "Priya" },
});

function buildUnsentMessage(thread) {
  return {
    threadKey: getThreadKey(thread),
    threadPreview: thread,
    body: "Hello",
    status: "failed",
  };
}

function buildRows(overrides) {
  return buildInboxRows({
    conversations: [buildConversation()],
    unsentMessages: [],
    includesNewThreads: true,
    ...overrides,
  });
}

test('prefixes the user\'s own last message with "You"', () => {
  const conversations = [buildConversation({ lastMessage: buildMessage({ senderId: OWN_ID }) })];

  expect(buildRows({ conversations })).toMatchObject([{ previewText: "You: Message 1" }]);
});

test("previews a conversation's unsent message", () => {
  const rows = buildRows({ unsentMessages: [buildUnsentMessage(buildThread())] });

  expect(rows).toMatchObject([{ previewText: "Hello", unsentStatus: "failed" }]);
});

test("lists a thread whose first message is unsent above the conversations", () => {
  const rows = buildRows({ unsentMessages: [buildUnsentMessage(NEW_THREAD)] });

  expect(rows).toMatchObject([{ previewText: "Hello" }, { previewText: "Message 1" }]);
});

test("leaves such a thread out of a filtered list", () => {
  const rows = buildRows({
    unsentMessages: [buildUnsentMessage(NEW_THREAD)],
    includesNewThreads: false,
  });

  expect(rows).toMatchObject([{ previewText: "Message 1" }]);
});
