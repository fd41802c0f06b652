import { registerRootComponent } from "expo";
import { App } from "../src/App";
import { createBrowserDevice } from "./standIns/browserDevice";

const device = createBrowserDevice();

registerRootComponent(() => <App device={device} />);
