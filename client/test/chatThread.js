import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildMessage, buildThread, CONVERSATION_ID } from "./factories/chat";
import { renderWithSocket } from "./renderWithSocket";

export const MESSAGES_ROUTE = "GET /conversations/:id/messages";

/** Launches the app at a thread. `messages` are newest first. */
export async function renderThread({ thread, messages = [buildMessage()], api, device } = {}) {
  const stubs = await renderWithSocket({
    url: `floorlark://conversations/${CONVERSATION_ID}`,
    api: {
      "GET /conversations/thread": buildThread(thread),
      [MESSAGES_ROUTE]: { items: messages, nextCursor: null },
      ...api,
    },
    device,
  });
  await screen.findByTestId("message-list");
  return stubs;
}

export async function typeMessage(text) {
  await fireEventAsync.changeText(await screen.findByLabelText("Message"), text);
}

export async function sendMessage(text) {
  await typeMessage(text);
  await fireEventAsync.press(screen.getByRole("button", { name: "Send" }));
}

/** Returns each bubble as "Sender: body", oldest first. */
export function getTranscript() {
  return screen
    .getAllByHintText("Shows message options")
    .map((bubble) => bubble.props.accessibilityLabel.replace(/, [^,]+$/, ""))
    .reverse();
}
