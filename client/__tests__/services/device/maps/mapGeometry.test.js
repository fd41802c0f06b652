import {
  isColocated,
  padBounds,
  toBounds,
  toRegion,
} from "../../../../src/services/device/maps/mapGeometry";

test("converts bounds to a region and back", () => {
  expect(toBounds(toRegion([-75, 40, -73, 41]))).toEqual([-75, 40, -73, 41]);
});

test("keeps bounds that cross the antimeridian", () => {
  expect(toBounds(toRegion([170, 50, -160, 60]))).toEqual([170, 50, -160, 60]);
});

test("clamps a zoomed-out region to the world", () => {
  const region = { latitude: 40, longitude: -100, latitudeDelta: 140, longitudeDelta: 250 };

  expect(toBounds(region)).toEqual([-180, -30, 180, 90]);
});

test("shows the surroundings of a single point", () => {
  expect(toRegion([-74, 40, -74, 40]).latitudeDelta).toBeGreaterThan(0.005);
});

test("pads bounds on every side", () => {
  expect(padBounds([0, 0, 10, 10])).toEqual([-3, -3, 13, 13]);
});

test.each([
  ["one building", [-74, 40, -73.9999, 40.0001], true],
  ["one block", [-74, 40, -73.998, 40.001], false],
])("decides whether listings in %s are colocated", (_area, bounds, expected) => {
  expect(isColocated(bounds)).toBe(expected);
});
