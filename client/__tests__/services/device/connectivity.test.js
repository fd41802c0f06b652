import NetInfo from "@react-native-community/netinfo";
import {
  configureConnectivity,
  subscribeToConnectivity,
} from "../../../src/services/device/connectivity";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

test("probes the API on both platforms", () => {
  configureConnectivity("https://api.example.com");

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: "https://api.example.com/health",
      useNativeReachability: false,
    }),
  );
});

test.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  "reports online=$expected when connected=$isConnected and reachable=$isInternetReachable",
  ({ expected, ...state }) => {
    NetInfo.addEventListener.mockImplementationOnce((notify) => notify(state));
    const listener = jest.fn();

    subscribeToConnectivity(listener);

    expect(listener).toHaveBeenCalledWith(expected);
  },
);
