import { screen } from "@testing-library/react-native";
import { ChangePasswordScreen } from "../../../src/components/account/ChangePasswordScreen";
import { SecurityScreen } from "../../../src/components/account/SecurityScreen";
import { buildErrorResponse } from "../../../test/apiStub";
import { answerDialog, openDialog } from "../../../test/confirmDialog";
import { buildProfile } from "../../../test/factories/profiles";
import { fillInputs } from "../../../test/formInputs";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

function renderSecurity(options) {
  return renderScreen(SecurityScreen, {
    screens: { ChangePassword: ChangePasswordScreen },
    ...options,
  });
}

async function submitPasswordChange() {
  await pressControl(/Change password/);
  await fillInputs({ "Current password": "an old password", "New password": "a new password" });
  await pressControl("Save password");
}

test("changes the password", async () => {
  await renderSecurity({ api: { "PUT /account/password": buildProfile() } });

  await submitPasswordChange();

  expect(await screen.findByText("Password saved.")).toBeOnTheScreen();
});

test("shows a wrong current password below its input", async () => {
  const fields = { currentPassword: "password_incorrect" };
  const refusal = buildErrorResponse(400, "validation_failed", fields);
  await renderSecurity({ api: { "PUT /account/password": refusal } });

  await submitPasswordChange();

  expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
});

test("sets a first password without asking for a current one", async () => {
  const putRoute = jest.fn(() => buildProfile());
  const profile = buildProfile({ hasPassword: false });
  await renderSecurity({ profile, api: { "PUT /account/password": putRoute } });

  await pressControl(/Set a password/);
  await fillInputs({ "New password": "a new password" });
  await pressControl("Save password");

  await screen.findByText("Password saved.");
  expect(putRoute.mock.calls[0][0].body).toEqual({ newPassword: "a new password" });
});

test("signs out other devices after a confirmation", async () => {
  await renderSecurity({ api: { "POST /auth/logout-others": null } });

  await openDialog(/Sign out of other devices/);
  await answerDialog("Sign out");

  expect(await screen.findByText("All other devices are signed out.")).toBeOnTheScreen();
});
