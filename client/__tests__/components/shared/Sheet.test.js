import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { useState } from "react";
import { BackHandler, Text } from "react-native";
import { Sheet } from "../../../src/components/shared/Sheet";
import { renderScreen } from "../../../test/renderScreen";

function ScreenWithSheet() {
  const [isVisible, setIsVisible] = useState(true);

  return (
    <>
      <Text>Screen content</Text>
      <Sheet visible={isVisible} title="Options" onClose={() => setIsVisible(false)}>
        <Text>Sheet content</Text>
      </Sheet>
    </>
  );
}

test("hides the screen from screen readers while it is open", async () => {
  await renderScreen(ScreenWithSheet);
  await screen.findByText("Sheet content");

  expect(screen.queryByText("Screen content")).toBeNull();
});

test("exposes the screen again after it closes", async () => {
  await renderScreen(ScreenWithSheet);

  await fireEventAsync.press(await screen.findByRole("button", { name: "Close" }));

  expect(screen.getByText("Screen content")).toBeOnTheScreen();
});

test("closes on Android's back button", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await renderScreen(ScreenWithSheet);
  await screen.findByText("Sheet content");
  const [[, handleBackPress]] = addListener.mock.calls;

  await act(async () => handleBackPress());

  expect(screen.queryByText("Sheet content")).toBeNull();
  expect(screen.getByText("Screen content")).toBeOnTheScreen();
});

test("closes when another screen opens", async () => {
  const { navigation } = await renderScreen(ScreenWithSheet, { screens: { Other: () => null } });
  await screen.findByText("Sheet content");

  await act(async () => navigation.navigate("Other"));

  expect(screen.queryByText("Sheet content")).toBeNull();
});
