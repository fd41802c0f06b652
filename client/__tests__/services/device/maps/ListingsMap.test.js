import { fireEvent, render, screen } from "@testing-library/react-native";
import { ListingsMap } from "../../../../src/services/device/maps/ListingsMap";
import { mapCommands } from "../../../../test/nativeMapsMock";

jest.mock("react-native-maps", () => require("../../../../test/nativeMapsMock"));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-constants", () => ({ expoConfig: { extra: { hasAndroidMapsKey: true } } }));

const PIN = { id: "loft", lat: 40.74, lng: -73.99, label: "$5,200" };
const CLUSTER = { lat: 40.75, lng: -73.98, listingCount: 500, bounds: [-74, 40.7, -73.9, 40.8] };
const REGION = { latitude: 41, longitude: -74, latitudeDelta: 2, longitudeDelta: 2 };

function renderMap(overrides) {
  const props = {
    focusBounds: [-74.05, 40.68, -73.9, 40.82],
    pins: [],
    clusters: [],
    selectedPinId: null,
    viewedPinIds: new Set(),
    onPinPress: jest.fn(),
    onColocatedPress: jest.fn(),
    onClusterZoom: jest.fn(),
    onBoundsChange: jest.fn(),
    onMapPress: jest.fn(),
    onTileError: jest.fn(),
    ...overrides,
  };
  render(<ListingsMap {...props} />);
  return props;
}

test("reports a pressed pin", () => {
  const { onPinPress } = renderMap({ pins: [PIN] });

  fireEvent.press(screen.getByRole("button", { name: "$5,200" }));

  expect(onPinPress).toHaveBeenCalledWith("loft");
});

test("zooms into a cluster of nearby pins", () => {
  renderMap({ pins: [PIN, { ...PIN, id: "studio", lat: 40.742 }] });

  fireEvent.press(screen.getByRole("button", { name: "2 spaces" }));

  expect(mapCommands.animateToRegion.mock.lastCall[0].latitudeDelta).toBeLessThan(0.01);
});

test("opens 60 pins at one coordinate as a group", () => {
  const pins = Array.from({ length: 60 }, (_, index) => ({ ...PIN, id: `unit-${index}` }));
  const { onColocatedPress } = renderMap({ pins });

  fireEvent.press(screen.getByRole("button", { name: "60 spaces" }));

  expect(onColocatedPress).toHaveBeenCalledWith({
    bounds: [-73.99, 40.74, -73.99, 40.74],
    listingCount: 60,
  });
});

test("keeps the counts of adjacent server clusters", () => {
  renderMap({ clusters: [CLUSTER, { ...CLUSTER, lat: 40.7501 }] });

  expect(screen.getAllByRole("button", { name: "500 spaces" })).toHaveLength(2);
});

test("asks for the pins of a pressed server cluster", () => {
  const { onClusterZoom } = renderMap({ clusters: [CLUSTER] });

  fireEvent.press(screen.getByRole("button", { name: "500 spaces" }));

  expect(onClusterZoom).toHaveBeenCalledTimes(1);
});

test("reports the bounds after the user moves the map", () => {
  const { onBoundsChange } = renderMap();

  fireEvent(screen.getByTestId("native-map"), "touchStart");
  fireEvent(screen.getByTestId("native-map"), "regionChangeComplete", REGION, {});

  expect(onBoundsChange).toHaveBeenCalledWith([-75, 40, -73, 42]);
});

test("does not report a move that the app made", () => {
  const { onBoundsChange } = renderMap();

  fireEvent(screen.getByTestId("native-map"), "regionChangeComplete", REGION, {});

  expect(onBoundsChange).not.toHaveBeenCalled();
});

test("moves to new focus bounds", () => {
  const props = renderMap();

  screen.rerender(<ListingsMap {...props} focusBounds={[-75, 40, -73, 42]} />);

  expect(mapCommands.animateToRegion).toHaveBeenLastCalledWith(REGION, expect.any(Number));
});

test("stays still when the focus bounds become the visible bounds", () => {
  const props = renderMap();
  fireEvent(screen.getByTestId("native-map"), "regionChangeComplete", REGION, { isGesture: true });

  screen.rerender(<ListingsMap {...props} focusBounds={[-75, 40, -73, 42]} />);

  expect(mapCommands.animateToRegion).not.toHaveBeenCalled();
});

test("repeats a move that was requested before the map was ready", () => {
  const props = renderMap();
  screen.rerender(<ListingsMap {...props} focusBounds={[-75, 40, -73, 42]} />);

  fireEvent(screen.getByTestId("native-map"), "mapReady");

  expect(mapCommands.animateToRegion).toHaveBeenNthCalledWith(2, REGION, 0);
});

test("does not treat a marker press as a map press", () => {
  const { onMapPress } = renderMap();

  fireEvent.press(screen.getByTestId("native-map"), { nativeEvent: { action: "marker-press" } });

  expect(onMapPress).not.toHaveBeenCalled();
});
