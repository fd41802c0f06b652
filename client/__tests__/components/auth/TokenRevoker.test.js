import { screen, waitFor } from "@testing-library/react-native";
import { buildErrorResponse, NETWORK_FAILURE } from "../../../test/apiStub";
import { answerDialog, openDialog } from "../../../test/confirmDialog";
import { pressControl } from "../../../test/interactions";
import { renderApp } from "../../../test/renderApp";

async function signOut({ logoutResult = null, isOnline = true } = {}) {
  const logoutRoute = jest.fn(() => logoutResult);
  const { device } = await renderApp({
    api: { "POST /auth/logout": logoutRoute },
    device: { isOnline },
  });
  await pressControl(/^Account/, "tab");
  await openDialog("Sign out");
  await answerDialog("Sign out");
  await screen.findByText("Browse without an account");
  return { device, logoutRoute };
}

test("revokes the token of a session that has signed out", async () => {
  const { logoutRoute } = await signOut();

  await waitFor(() => expect(logoutRoute).toHaveBeenCalled());
  expect(logoutRoute.mock.calls[0][0].headers.Authorization).toBe("Bearer test-token");
});

test("revokes the token of an offline sign-out on reconnect", async () => {
  const { device, logoutRoute } = await signOut({ isOnline: false });
  expect(logoutRoute).not.toHaveBeenCalled();

  await device.setOnline(true);

  await waitFor(() => expect(logoutRoute).toHaveBeenCalledTimes(1));
});

test("keeps the token for a later attempt when the server is unreachable", async () => {
  const { device, logoutRoute } = await signOut({ logoutResult: NETWORK_FAILURE });

  await waitFor(() => expect(logoutRoute).toHaveBeenCalled());
  expect(await device.readSignedOutTokens()).toEqual(["test-token"]);
});

test.each([
  ["revokes it", null],
  ["had already revoked it", buildErrorResponse(401, "unauthenticated")],
])("deletes the stored token when the server %s", async (description, logoutResult) => {
  const { device } = await signOut({ logoutResult });

  await waitFor(() => expect(device.writeSignedOutTokens).toHaveBeenLastCalledWith([]));
});
