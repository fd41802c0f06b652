import { act } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { OfflineBanner } from "../../src/components/shared/OfflineBanner";
import { renderScreen } from "../../test/renderScreen";

function TopScreen() {
  return <OfflineBanner message="Visible" />;
}

test("only the visible screen announces a message", async () => {
  const { device, navigation } = await renderScreen(<OfflineBanner message="Covered" />, {
    screens: { Top: TopScreen },
  });
  await act(async () => navigation.navigate("Top"));

  await device.setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["Visible"]]);
});
