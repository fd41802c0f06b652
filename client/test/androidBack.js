import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

/** Emits the native event of the back button. It has listeners only under the Android preset. */
export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
}
