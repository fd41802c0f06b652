import { registerRootComponent } from "expo";
import { App } from "../src/App";
import { createBrowserDevice } from "./standIns/browserDevice";
import { emulateFontScale } from "./standIns/fontScale";
import { isDesktopWindow, mountPhoneFrame } from "./standIns/phoneFrame";

function mountApp() {
  // The screenshot command writes this key before the page loads.
  const fontScale = Number(localStorage.getItem("preview.fontScale") ?? 1);
  if (fontScale !== 1) emulateFontScale(fontScale);

  const device = createBrowserDevice();
  registerRootComponent(() => <App device={device} />);
}

if (isDesktopWindow()) {
  mountPhoneFrame();
} else {
  mountApp();
}
