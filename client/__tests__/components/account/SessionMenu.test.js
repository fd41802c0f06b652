import { screen } from "@testing-library/react-native";
import { SessionMenu } from "../../../src/components/account/SessionMenu";
import { useUnsentMessages } from "../../../src/context/MessageQueueContext";
import { answerDialog, openDialog } from "../../../test/confirmDialog";
import { renderMemberScreen } from "../../../test/renderMemberScreen";

jest.mock("../../../src/context/MessageQueueContext", () => ({
  ...jest.requireActual("../../../src/context/MessageQueueContext"),
  useUnsentMessages: jest.fn(),
}));

async function openSignOutDialog({ unsentMessages = [] } = {}) {
  useUnsentMessages.mockReturnValue(unsentMessages);
  const stubs = await renderMemberScreen(SessionMenu);
  await openDialog("Sign out");
  return stubs;
}

test("ends the session without waiting for the server", async () => {
  const { device } = await openSignOutDialog();

  await answerDialog("Sign out");

  await screen.findByText("Session ended");
  expect(await device.readToken()).toBeNull();
});

test("stays signed in after Cancel", async () => {
  const { device } = await openSignOutDialog();

  await answerDialog("Cancel");

  await screen.findByRole("button", { name: "Sign out" });
  expect(await device.readToken()).not.toBeNull();
});

test("warns about unsent messages", async () => {
  await openSignOutDialog({ unsentMessages: [{ body: "Hello" }, { body: "Are you there?" }] });

  expect(await screen.findByText("Sign out with 2 unsent messages?")).toBeOnTheScreen();
});
