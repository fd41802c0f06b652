import { useIsOnline } from "../../hooks/useIsOnline";
import { Banner } from "./Banner";

/** The amber offline banner; renders nothing while online. */
export function OfflineBanner({ message = "Offline. Showing what was last loaded." }) {
  const isOnline = useIsOnline();
  return isOnline ? null : <Banner icon="wifi-off" message={message} />;
}
