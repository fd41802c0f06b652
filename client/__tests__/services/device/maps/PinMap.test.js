import { fireEvent, render, screen } from "@testing-library/react-native";
import { PinMap } from "../../../../src/services/device/maps/PinMap";
import { mapCommands } from "../../../../test/nativeMapsMock";

jest.mock("react-native-maps", () => require("../../../../test/nativeMapsMock"));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-constants", () => ({ expoConfig: { extra: { hasAndroidMapsKey: true } } }));

const POINT = { lat: 40.74, lng: -73.99 };
const MOVE_EVENT = { nativeEvent: { coordinate: { latitude: 40.75, longitude: -73.98 } } };

test("reports where the pin was dragged", () => {
  const onPointChange = jest.fn();
  render(<PinMap point={POINT} onPointChange={onPointChange} />);

  fireEvent(screen.getByLabelText("Location of the space"), "dragEnd", MOVE_EVENT);

  expect(onPointChange).toHaveBeenCalledWith({ lat: 40.75, lng: -73.98 });
});

test("moves the pin to a tapped coordinate", () => {
  const onPointChange = jest.fn();
  render(<PinMap point={POINT} onPointChange={onPointChange} />);

  fireEvent.press(screen.getByTestId("native-map"), MOVE_EVENT);

  expect(onPointChange).toHaveBeenCalledWith({ lat: 40.75, lng: -73.98 });
});

test("is read-only without onPointChange", () => {
  render(<PinMap point={POINT} />);

  expect(screen.getByLabelText("Location of the space")).toHaveProp("draggable", false);
});

test("centers on a new point", () => {
  render(<PinMap point={POINT} />);

  screen.rerender(<PinMap point={{ lat: 41.9, lng: -87.6 }} />);

  expect(mapCommands.animateCamera).toHaveBeenLastCalledWith({
    center: { latitude: 41.9, longitude: -87.6 },
  });
});

test("leaves the first position to the initial region", () => {
  render(<PinMap point={POINT} />);

  expect(mapCommands.animateCamera).not.toHaveBeenCalled();
});
