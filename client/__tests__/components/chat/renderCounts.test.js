import { screen } from "@testing-library/react-native";
import { renderThread, typeMessage } from "../../../test/chatThread";
import { buildConversation, buildMessage, OWN_ID } from "../../../test/factories/chat";
import { renderWithSocket } from "../../../test/renderWithSocket";

jest.useFakeTimers();

const mockRecordRender = jest.fn();

// A Profiler around each text sits inside its row's memo boundary.
jest.mock("../../../src/components/shared/AppText", () => {
  const { Profiler } = require("react");
  const actualModule = jest.requireActual("../../../src/components/shared/AppText");
  return {
    ...actualModule,
    AppText: (props) => (
      <Profiler id={String(props.children)} onRender={mockRecordRender}>
        <actualModule.AppText {...props} />
      </Profiler>
    ),
  };
});

/** Returns the message text of each row that has rendered since the mock was cleared. */
function getRenderedRows() {
  return [
    ...new Set(mockRecordRender.mock.calls.flatMap(([text]) => text.match(/Message \d+/) ?? [])),
  ];
}

const buildMessages = (sequences) =>
  sequences.map((sequence) => buildMessage({ sequence, senderId: OWN_ID }));

test("receiving a message renders only its own bubble", async () => {
  const { socket } = await renderThread({ messages: buildMessages([4, 3, 2, 1]) });
  mockRecordRender.mockClear();

  await socket.emitEvent("message.new", buildMessage({ sequence: 5 }));
  await screen.findByText("Message 5");

  expect(getRenderedRows()).toEqual(["Message 5"]);
});

test("typing renders no bubble", async () => {
  await renderThread({ messages: buildMessages([2, 1]) });
  mockRecordRender.mockClear();

  await typeMessage("Hello");

  expect(getRenderedRows()).toEqual([]);
});

test("receiving a message renders only its conversation's Inbox row", async () => {
  const [first, second, third] = buildMessages([1, 2, 3]).map((lastMessage) =>
    buildConversation({
      id: `conversation-${lastMessage.sequence}`,
      otherParty: { id: `provider-${lastMessage.sequence}`, firstName: "Daniel" },
      lastMessage,
    }),
  );
  const { api, socket } = await renderWithSocket({
    url: "floorlark://inbox",
    api: { "GET /conversations": { items: [first, second, third], nextCursor: null } },
  });
  await screen.findByText("You: Message 3");
  const lastMessage = buildMessage({
    conversationId: third.id,
    senderId: third.otherParty.id,
    sequence: 4,
  });
  api["GET /conversations"] = {
    items: [{ ...third, lastMessage }, first, second],
    nextCursor: null,
  };
  mockRecordRender.mockClear();

  await socket.emitEvent("message.new", lastMessage);
  await screen.findByText("Message 4");

  expect(getRenderedRows()).toEqual(["Message 4"]);
});
