const fc = require("fast-check");
const { createChat, createMessage } = require("../../test/factories/chat");
const { createModerator } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

function requestMessages(member, conversation, query = {}) {
  return server.requestAs(member).get(`/conversations/${conversation.id}/messages`).query(query);
}

test("pages of any size hold each message once, newest first, while new ones arrive", async () => {
  const { seeker, provider, conversation } = await createChat(server.context);

  const coversHistory = fc.asyncProperty(fc.integer({ min: 2, max: 9 }), async (limit) => {
    const { lastSequence } = await conversation.reload();
    const sequences = [];
    let cursor;
    do {
      const { body } = await requestMessages(seeker, conversation, { limit, cursor }).expect(200);
      sequences.push(...body.items.map(({ sequence }) => sequence));
      cursor = body.nextCursor;
      await createMessage(server.context, conversation, { sender: provider });
    } while (cursor);

    expect(sequences).toEqual(
      Array.from({ length: lastSequence }, (_, index) => lastSequence - index),
    );
  });

  await fc.assert(coversHistory, { seed: 1, numRuns: 12 });
});

test("rejects a malformed cursor", async () => {
  const { seeker, conversation } = await createChat(server.context);

  const { body } = await requestMessages(seeker, conversation, { cursor: "abc" }).expect(400);

  expect(body.fields).toEqual({ cursor: "invalid" });
});

test("is not found for a moderator who is not a party", async () => {
  const { conversation } = await createChat(server.context);

  await requestMessages(await createModerator(server.context), conversation).expect(404);
});
