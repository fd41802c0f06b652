import { screen } from "@testing-library/react-native";
import { HelpScreen } from "../../../src/components/account/HelpScreen";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

test("opens a mail to the deployment's support address", async () => {
  const { device } = await renderScreen(HelpScreen);

  await pressControl(/Contact support/, "link");

  expect(device.openUrl).toHaveBeenCalledWith("mailto:support@example.com");
});

test("credits GeoNames with its license", async () => {
  await renderScreen(HelpScreen, { profile: null });

  expect(await screen.findByText(/GeoNames.*CC BY 4\.0/)).toBeOnTheScreen();
});
