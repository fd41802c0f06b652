import { screen } from "@testing-library/react-native";
import { SessionMenu } from "../../../src/components/account/SessionMenu";
import { useUnsentMessages } from "../../../src/context/MessageQueueContext";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import { answerDialog, openDialog } from "../../../test/confirmDialog";
import { renderMemberScreen } from "../../../test/renderMemberScreen";

jest.mock("../../../src/context/MessageQueueContext", () => ({
  ...jest.requireActual("../../../src/context/MessageQueueContext"),
  useUnsentMessages: jest.fn(),
}));

async function openSignOutDialog({ logoutRoute, unsentMessages = [] }) {
  useUnsentMessages.mockReturnValue(unsentMessages);
  const stubs = await renderMemberScreen(SessionMenu, {
    api: { "POST /auth/logout": logoutRoute },
  });
  await openDialog("Sign out");
  return stubs;
}

test("revokes the token on the server and removes it from the phone", async () => {
  const logoutRoute = jest.fn();
  const { device } = await openSignOutDialog({ logoutRoute });

  await answerDialog("Sign out");

  await screen.findByText("Session ended");
  expect(await device.readToken()).toBeNull();
  expect(logoutRoute).toHaveBeenCalledTimes(1);
});

test("removes the token from the phone when the server is unreachable", async () => {
  const { device } = await openSignOutDialog({ logoutRoute: NETWORK_FAILURE });

  await answerDialog("Sign out");

  await screen.findByText("Session ended");
  expect(await device.readToken()).toBeNull();
});

test("stays signed in after Cancel", async () => {
  const logoutRoute = jest.fn();
  await openSignOutDialog({ logoutRoute });

  await answerDialog("Cancel");

  await screen.findByRole("button", { name: "Sign out" });
  expect(logoutRoute).not.toHaveBeenCalled();
});

test("warns about unsent messages", async () => {
  await openSignOutDialog({ unsentMessages: [{ body: "Hello" }, { body: "Are you there?" }] });

  expect(await screen.findByText("Sign out with 2 unsent messages?")).toBeOnTheScreen();
});
