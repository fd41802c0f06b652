import { screen } from "@testing-library/react-native";
import { renderThread } from "../../../test/chatThread";
import { buildMessage, buildThread } from "../../../test/factories/chat";
import { pressButton } from "../../../test/interactions";
import { renderWithSocket } from "../../../test/renderWithSocket";

jest.useFakeTimers();

test("a message that arrives on another screen shows a banner that opens its thread", async () => {
  const { socket } = await renderWithSocket({
    api: { "GET /conversations/thread": buildThread() },
  });

  await socket.emitEvent("message.new", buildMessage({ body: "Dogs are welcome." }));
  await pressButton(/Dogs are welcome/);

  expect(await screen.findByRole("heading", { name: "Daniel" })).toBeOnTheScreen();
});

test("a message in the open thread shows no banner", async () => {
  const { socket } = await renderThread();

  await socket.emitEvent("message.new", buildMessage({ sequence: 2 }));

  expect(await screen.findAllByText("Message 2")).toHaveLength(1);
  expect(screen.queryByRole("button", { name: "Dismiss notification" })).not.toBeOnTheScreen();
});

test("a message in a thread that another screen covers shows a banner", async () => {
  const { socket } = await renderThread();
  await pressButton(/Corner loft/);

  await socket.emitEvent("message.new", buildMessage({ sequence: 2 }));

  expect(await screen.findByRole("button", { name: "Dismiss notification" })).toBeOnTheScreen();
});
