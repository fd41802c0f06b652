import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import {
  configureConnectivity,
  subscribeToConnectivity,
} from "../../../src/services/device/connectivity";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

const listener = jest.fn();
let unsubscribe;

beforeEach(() => {
  AppState.currentState = "active";
  configureConnectivity("https://api.example.com");
  unsubscribe = subscribeToConnectivity(listener);
});

afterEach(() => unsubscribe());

function emitNetworkState(state) {
  const [handleState] = NetInfo.addEventListener.mock.lastCall;
  handleState(state);
}

test("probes the API on both platforms", () => {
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
    emitNetworkState(state);

    expect(listener).toHaveBeenLastCalledWith(expected);
  },
);

test("reports online when the API answers on a network without internet access", async () => {
  const [{ reachabilityTest }] = NetInfo.configure.mock.lastCall;
  emitNetworkState({ isConnected: true, isInternetReachable: false });

  await reachabilityTest({ status: 200 });

  expect(listener).toHaveBeenLastCalledWith(true);
});

test("ignores a probe that fails in the background", () => {
  AppState.currentState = "background";

  emitNetworkState({ isConnected: true, isInternetReachable: false });

  expect(listener).not.toHaveBeenCalled();
});

test("reads the state again on return to the foreground", () => {
  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

  handleAppStateChange("active");

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
