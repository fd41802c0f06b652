import { hasSequenceGap, insertMessage } from "../../../src/services/realtime/messageHistory";
import { buildMessage, buildMessagePage } from "../../../test/factories/chat";

function buildHistory(sequences, nextCursor) {
  return { pages: [buildMessagePage(sequences, nextCursor)], pageParams: [null] };
}

describe("insertMessage", () => {
  test("orders a message that arrives after a later one", () => {
    const history = insertMessage(buildHistory([3, 1]), buildMessage({ sequence: 2 }));

    expect(history).toEqual(buildHistory([3, 2, 1]));
  });

  test.each([
    ["that is present", 5],
    ["of an older page", 3],
  ])("ignores a message %s", (_name, sequence) => {
    const history = buildHistory([5, 4], "cursor-3");

    expect(insertMessage(history, buildMessage({ sequence }))).toBe(history);
  });
});

describe("hasSequenceGap", () => {
  test.each([
    { sequences: [], nextCursor: null, expectedResult: false },
    { sequences: [2, 1], nextCursor: null, expectedResult: false },
    { sequences: [5, 4], nextCursor: "cursor-3", expectedResult: false },
    { sequences: [6, 4], nextCursor: "cursor-3", expectedResult: true },
    { sequences: [5, 4], nextCursor: null, expectedResult: true },
  ])("is $expectedResult for $sequences with nextCursor $nextCursor", (testCase) => {
    const history = buildHistory(testCase.sequences, testCase.nextCursor);

    expect(hasSequenceGap(history)).toBe(testCase.expectedResult);
  });
});
