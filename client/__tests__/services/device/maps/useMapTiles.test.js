import NetInfo from "@react-native-community/netinfo";
import { act, renderHook, renderHookAsync } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { useMapTiles } from "../../../../src/services/device/maps/useMapTiles";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-constants", () => ({ expoConfig: { extra: {} } }));

const IS_ANDROID = Platform.OS === "android";
const onTileError = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
  delete process.env.EXPO_PUBLIC_MAP_TILE_URL;
});

afterEach(() => jest.useRealTimers());

test("reports an error while offline", () => {
  renderHook(() => useMapTiles(onTileError));
  const [handleNetworkState] = NetInfo.addEventListener.mock.lastCall;

  handleNetworkState({ isConnected: false });

  expect(onTileError).toHaveBeenCalledTimes(1);
});

test("reports a map that never loads, on Android only", () => {
  renderHook(() => useMapTiles(onTileError));

  jest.advanceTimersByTime(20_000);

  expect(onTileError).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
});

test("reports nothing once the map has loaded", () => {
  const { result } = renderHook(() => useMapTiles(onTileError));

  act(() => result.current.markLoaded());
  jest.advanceTimersByTime(20_000);

  expect(onTileError).not.toHaveBeenCalled();
});

test("needs a Google Maps key on Android only", () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;

  const { result } = renderHook(() => useMapTiles(onTileError));

  expect(result.current.isSupported).toBe(!IS_ANDROID);
  expect(onTileError).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
});

test("reports a configured tile server that refuses a tile", async () => {
  process.env.EXPO_PUBLIC_MAP_TILE_URL = "https://tiles.example.com/{z}/{x}/{y}.png";
  globalThis.fetch = jest.fn(async () => ({ ok: false }));

  await renderHookAsync(() => useMapTiles(onTileError));

  expect(fetch).toHaveBeenCalledWith("https://tiles.example.com/0/0/0.png");
  expect(onTileError).toHaveBeenCalledTimes(1);
});
