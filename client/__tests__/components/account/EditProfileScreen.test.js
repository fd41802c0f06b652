import { screen } from "@testing-library/react-native";
import { EditProfileScreen } from "../../../src/components/account/EditProfileScreen";
import { buildErrorResponse } from "../../../test/apiStub";
import { buildProfile } from "../../../test/factories/profiles";
import { fillInputs } from "../../../test/formInputs";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

test("saves the name, the phone as typed and its visibility", async () => {
  const patchRoute = jest.fn(() => buildProfile());
  await renderScreen(EditProfileScreen, { api: { "PATCH /account": patchRoute } });

  await fillInputs({ Name: "Maya Okafor", "Phone (optional)": "(212) 555-0142" });
  await pressControl("Show my phone number", "switch");
  await pressControl("Save");

  await screen.findByText("Previous screen");
  expect(patchRoute.mock.calls[0][0].body).toEqual({
    displayName: "Maya Okafor",
    phone: "(212) 555-0142",
    showPhone: true,
  });
});

test("shows a refused phone number's error, and keeps the input", async () => {
  const refusal = buildErrorResponse(400, "validation_failed", { phone: "invalid" });
  await renderScreen(EditProfileScreen, { api: { "PATCH /account": refusal } });

  await fillInputs({ "Phone (optional)": "555-0142" });
  await pressControl("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(/with its area code/);
  expect(screen.getByLabelText("Phone (optional)")).toHaveDisplayValue("555-0142");
});

test("asks before it discards a change", async () => {
  await renderScreen(EditProfileScreen);
  await fillInputs({ Name: "Maya Okafor" });

  await pressControl("Back");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
