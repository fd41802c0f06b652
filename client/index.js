import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { App } from "./src/App";
import { createNativeDevice } from "./src/services/device/nativeDevice";

// The app hides the splash screen itself, once it has restored the session.
SplashScreen.preventAutoHideAsync();

const device = createNativeDevice();

registerRootComponent(() => <App device={device} />);
