import { buildThreadRows } from "../../../src/components/chat/threadRows";
import { buildMessage, buildThread, OWN_ID } from "../../../test/factories/chat";

const createLocalInstant = (day, minute) => new Date(2026, 2, day, 12, minute).toISOString();

/** Takes the messages' overrides, and returns the rows, both oldest first. */
function buildRows(messageOverrides, { viewingRequest = null, ...content } = {}) {
  const messages = messageOverrides.map((overrides, index) =>
    buildMessage({ sequence: index + 1, ...overrides }),
  );
  return buildThreadRows({
    thread: buildThread({ viewingRequest }),
    messages: messages.reverse(),
    unsentMessages: [],
    hasOlderMessages: false,
    ...content,
  }).reverse();
}

const getTypes = (rows) => rows.map((row) => row.type);
const getGroupEnds = (rows) =>
  rows.filter((row) => row.type === "message").map((row) => row.isLastInGroup);

test("starts each day with a separator", () => {
  const rows = buildRows([
    { sentAt: createLocalInstant(2, 0) },
    { sentAt: createLocalInstant(2, 1) },
    { sentAt: createLocalInstant(3, 0) },
  ]);

  expect(getTypes(rows)).toEqual(["day", "message", "message", "day", "message"]);
});

test("starts no day for an unsent message that is older than the last stored one", () => {
  const unsentMessages = [
    { clientId: "unsent", status: "failed", queuedAt: createLocalInstant(2, 0) },
  ];

  const rows = buildRows([{ sentAt: createLocalInstant(3, 0) }], { unsentMessages });

  expect(getTypes(rows)).toEqual(["day", "message", "message"]);
});

test("groups one sender's messages that are under 5 minutes apart", () => {
  const rows = buildRows([0, 4, 9].map((minute) => ({ sentAt: createLocalInstant(2, minute) })));

  expect(getGroupEnds(rows)).toEqual([false, true, true]);
});

test("ends a group where the status changes", () => {
  const rows = buildRows([
    { senderId: OWN_ID, readAt: createLocalInstant(2, 0) },
    { senderId: OWN_ID },
  ]);

  expect(getGroupEnds(rows)).toEqual([true, true]);
});

describe("the viewing request", () => {
  const viewingRequest = { id: "request-1", createdAt: createLocalInstant(2, 10) };

  test("appears among the messages at the time it was made", () => {
    const rows = buildRows(
      [{ sentAt: createLocalInstant(2, 0) }, { sentAt: createLocalInstant(2, 20) }],
      { viewingRequest },
    );

    expect(getTypes(rows)).toEqual(["day", "message", "viewing", "message"]);
  });

  test("is left out until the messages of its time are loaded", () => {
    const rows = buildRows([{ sentAt: createLocalInstant(2, 20) }], {
      viewingRequest,
      hasOlderMessages: true,
    });

    expect(getTypes(rows)).toEqual(["day", "message"]);
  });
});
