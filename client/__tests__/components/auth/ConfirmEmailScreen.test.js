import { screen } from "@testing-library/react-native";
import { ConfirmEmailNotice } from "../../../src/components/auth/ConfirmEmailNotice";
import { ConfirmEmailScreen } from "../../../src/components/auth/ConfirmEmailScreen";
import { CorrectEmailScreen } from "../../../src/components/auth/CorrectEmailScreen";
import { buildErrorResponse } from "../../../test/apiStub";
import { buildProfile } from "../../../test/factories/profiles";
import { fillInputs } from "../../../test/formInputs";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

async function openConfirmation(api) {
  await renderScreen(<ConfirmEmailNotice />, {
    profile: buildProfile({ email: "myaa@example.com", emailConfirmed: false }),
    screens: { ConfirmEmail: ConfirmEmailScreen, CorrectEmail: CorrectEmailScreen },
    api,
  });
  await pressControl("Confirm");
}

async function submitCorrection() {
  await pressControl("Fix a mistyped email");
  await fillInputs({ Email: "maya@example.com" });
  await pressControl("Save and send code");
}

test("stops asking once the address is confirmed", async () => {
  await openConfirmation({ "POST /account/email/confirm": buildProfile() });

  await fillInputs({ Code: "123456" });

  await screen.findByText("Email confirmed.");
  expect(screen.queryByText("Confirm your email")).toBeNull();
});

test("returns to the code with the corrected address", async () => {
  await openConfirmation({ "PUT /account/email": buildProfile({ emailConfirmed: false }) });

  await submitCorrection();

  expect(await screen.findByText(/sent to maya@example.com/)).toBeOnTheScreen();
});

test("says when the corrected address has another account", async () => {
  const conflict = buildErrorResponse(409, "email_taken", { email: "email_taken" });
  await openConfirmation({ "PUT /account/email": conflict });

  await submitCorrection();

  expect(await screen.findByText(/already an account/)).toBeOnTheScreen();
});
