import { screen } from "@testing-library/react-native";
import { AccountScreen } from "../../../src/components/account/AccountScreen";
import { ActivityMenu } from "../../../src/components/account/ActivityMenu";
import { ProfileRefresher } from "../../../src/components/account/ProfileRefresher";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import { buildProfile } from "../../../test/factories/profiles";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

const PHONE_SWITCH_NAME = "Show my phone number";
const profileWithPhone = buildProfile({ phone: "+12125550142", formattedPhone: "(212) 555-0142" });

test("offers sign-in to a guest", async () => {
  const { onNavigate } = await renderScreen(AccountScreen, { profile: null });

  await pressControl("Sign in");

  expect(onNavigate).toHaveBeenCalledWith("Welcome", undefined);
});

test("hides the moderation queue from a member", async () => {
  await renderScreen(AccountScreen);

  await screen.findByText("Screening profile");
  expect(screen.queryByText("Moderation queue")).toBeNull();
});

test("shows the moderation queue once the server reports the granted role", async () => {
  await renderScreen(
    <>
      <ProfileRefresher />
      <ActivityMenu />
    </>,
    { api: { "GET /account": buildProfile({ role: "moderator" }) } },
  );

  expect(await screen.findByText("Moderation queue")).toBeOnTheScreen();
});

test("offers to add a phone number in place of its switch", async () => {
  const { onNavigate } = await renderScreen(AccountScreen);

  await pressControl("Add a phone number");

  expect(onNavigate).toHaveBeenCalledWith("EditProfile", undefined);
});

test("turns the phone switch on before the server answers", async () => {
  await renderScreen(AccountScreen, { profile: profileWithPhone });

  await pressControl(PHONE_SWITCH_NAME, "switch");

  expect(await screen.findByRole("switch", { checked: true })).toBeOnTheScreen();
});

test("turns the phone switch back off when saving fails", async () => {
  const api = { "PATCH /account": NETWORK_FAILURE };
  await renderScreen(AccountScreen, { profile: profileWithPhone, api });

  await pressControl(PHONE_SWITCH_NAME, "switch");

  await screen.findByText(/^Not saved/);
  expect(await screen.findByRole("switch", { checked: false })).toBeOnTheScreen();
});

test("disables the phone switch while offline", async () => {
  await renderScreen(AccountScreen, { profile: profileWithPhone, device: { isOnline: false } });

  expect(await screen.findByRole("switch", { name: PHONE_SWITCH_NAME })).toBeDisabled();
});
