import { fireEventAsync, screen } from "@testing-library/react-native";
import { ScreeningProfileScreen } from "../../../src/components/screening/ScreeningProfileScreen";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import {
  buildEmptyScreeningProfile,
  buildScreeningInput,
  buildScreeningProfile,
} from "../../../test/factories/viewings";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

function renderProfile(screening, { api, params } = {}) {
  return renderScreen(ScreeningProfileScreen, {
    params,
    api: { "GET /screening": screening, ...api },
  });
}

async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

test("a budget typed with a symbol and separators is the same on a second save", async () => {
  const saveProfile = jest.fn(({ body }) => buildScreeningProfile(body));
  await renderProfile(buildScreeningProfile(), { api: { "PUT /screening": saveProfile } });
  await enterText("Monthly budget", "$2,400.50");

  await pressControl("Save profile");
  await screen.findByText("Profile saved.");
  await screen.findByRole("button", { name: "Save profile", busy: false });
  await pressControl("Save profile");

  const expectedBody = buildScreeningInput({ monthlyBudget: 2400.5 });
  expect(saveProfile.mock.calls.map(([{ body }]) => body)).toEqual([expectedBody, expectedBody]);
});

test("a partly filled profile can be saved, and says what it lacks", async () => {
  const screening = buildEmptyScreeningProfile();
  await renderProfile(screening, { api: { "PUT /screening": screening } });

  await pressControl("Save profile");

  expect(await screen.findByText(/Fill in every field/)).toBeOnTheScreen();
});

test("on the way to a request, each empty field gets an error", async () => {
  await renderProfile(buildEmptyScreeningProfile(), { params: { isRequired: true } });

  await pressControl("Save and continue");

  expect(await screen.findAllByRole("alert")).toHaveLength(7);
});

test("a failed save keeps the input", async () => {
  await renderProfile(buildScreeningProfile(), { api: { "PUT /screening": NETWORK_FAILURE } });
  await enterText("Company name", "Tidewater");

  await pressControl("Save profile");

  await screen.findByText(/Can't reach Floorlark/);
  expect(screen.getByLabelText("Company name")).toHaveDisplayValue("Tidewater");
});

test("a failed check shows its note and can be resubmitted", async () => {
  const check = { status: "failed", note: "The license has expired." };

  await renderProfile(buildScreeningProfile({ checkStatus: "failed", check }));

  expect(await screen.findByText("The license has expired.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send another document" })).toBeOnTheScreen();
});

test("a check in review cannot be started again", async () => {
  await renderProfile(buildScreeningProfile({ checkStatus: "submitted" }));

  await screen.findByText("In review");

  expect(screen.queryByRole("button", { name: "Start background check" })).toBeNull();
});
