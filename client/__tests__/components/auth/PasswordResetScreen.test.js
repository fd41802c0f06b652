import { act, screen } from "@testing-library/react-native";
import { buildErrorResponse } from "../../../test/apiStub";
import { buildSession } from "../../../test/factories/accounts";
import { fillInputs } from "../../../test/formInputs";
import { pressControl } from "../../../test/interactions";
import { renderApp } from "../../../test/renderApp";
import { renderWelcome } from "../../../test/renderWelcome";

async function submitReset(resetRoute) {
  await renderWelcome({
    api: { "POST /auth/code/request": null, "POST /auth/password/reset": resetRoute },
  });
  await fillInputs({ Email: "maya@example.com" });
  await pressControl("Forgot password?");
  await fillInputs({ Code: "123456", "New password": "a new password" });
  await pressControl("Save password");
}

test("signs in with the code and the new password", async () => {
  const resetRoute = jest.fn(() => buildSession());

  await submitReset(resetRoute);

  await screen.findByText("Tabs screen");
  expect(resetRoute.mock.calls[0][0].body).toEqual({
    email: "maya@example.com",
    code: "123456",
    password: "a new password",
  });
});

test("keeps the new password when the code has expired", async () => {
  await submitReset(buildErrorResponse(400, "validation_failed", { code: "code_expired" }));

  await screen.findByText(/That code has expired/);
  expect(screen.getByLabelText("New password")).toHaveDisplayValue("a new password");
});

test("explains what was erased when the address was unconfirmed", async () => {
  await submitReset(buildSession({ credentialsRevoked: true }));

  expect(await screen.findByText(/erased any screening profile/)).toBeOnTheScreen();
});

test("returns a signed-in member to the Account tab", async () => {
  const session = buildSession();
  let resolveReset;
  const resetResponse = new Promise((resolve) => (resolveReset = resolve));
  await renderApp({
    profile: session.profile,
    api: { "POST /auth/code/request": null, "POST /auth/password/reset": resetResponse },
  });
  await pressControl(/^Account/, "tab");
  await pressControl("Password and devices");
  await pressControl(/^Change password/);
  await pressControl("Forgot your current password?");
  await fillInputs({ Code: "123456", "New password": "a new password" });

  await pressControl("Save password");
  await act(async () => resolveReset(session));

  await screen.findByText("Password saved.");
  expect(await screen.findByRole("button", { name: "Edit profile" })).toBeOnTheScreen();
});
