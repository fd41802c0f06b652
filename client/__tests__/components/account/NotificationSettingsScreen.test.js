import { screen } from "@testing-library/react-native";
import { NotificationSettingsScreen } from "../../../src/components/account/NotificationSettingsScreen";
import { buildProfile } from "../../../test/factories/profiles";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

test("sends only the category that was switched", async () => {
  const notificationSettings = { ...buildProfile().notificationSettings, messages: false };
  const patchRoute = jest.fn(() => buildProfile({ notificationSettings }));
  await renderScreen(NotificationSettingsScreen, { api: { "PATCH /account": patchRoute } });

  await pressControl("Messages", "switch");

  await screen.findByRole("switch", { name: "Messages", checked: false });
  expect(patchRoute.mock.calls[0][0].body).toEqual({ notificationSettings: { messages: false } });
});

test("asks for confirmation of an address that gets no mail yet", async () => {
  const profile = buildProfile({ emailConfirmed: false });

  await renderScreen(NotificationSettingsScreen, { profile });

  expect(await screen.findByText("Confirm your email")).toBeOnTheScreen();
});
