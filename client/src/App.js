import { AppProviders } from "./AppProviders";
import { RootNavigator } from "./navigation/RootNavigator";

/** @param {{device: import("./context/DeviceContext").Device}} props */
export function App({ device }) {
  return (
    <AppProviders device={device}>
      <RootNavigator />
    </AppProviders>
  );
}
