import Constants from "expo-constants";
import { resolveApiUrl } from "../../../src/services/device/apiUrl";

jest.mock("expo-constants", () => ({ expoConfig: {} }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  Constants.expoConfig.hostUri = "192.168.1.20:8081";
});

test("prefers the configured URL, without its trailing slash", () => {
  process.env.EXPO_PUBLIC_API_URL = "https://api.example.com/";

  expect(resolveApiUrl()).toBe("https://api.example.com");
});

test("uses the bundler's host in development", () => {
  expect(resolveApiUrl()).toBe("http://192.168.1.20:3000");
});

test("names the missing variable in a release build", () => {
  Constants.expoConfig.hostUri = undefined;

  expect(resolveApiUrl).toThrow("EXPO_PUBLIC_API_URL");
});
