import * as Linking from "expo-linking";
import { openDialer, openSettings, openUrl } from "../../../src/services/device/links";

jest.mock("expo-linking", () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

test("opens the dialer with the number", async () => {
  await openDialer("+12125550123");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+12125550123");
});

test("rejects on a device without a dialer", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));

  await expect(openDialer("+12125550123")).rejects.toMatchObject({ code: "dialer_unavailable" });
});

test("rejects a URL that no app handles", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("Unable to open URL"));

  await expect(openUrl("mailto:a@example.com")).rejects.toMatchObject({ code: "link_unavailable" });
});

test("opens the app's system settings", async () => {
  await openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
