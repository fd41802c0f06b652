import { LookupRow } from "./LookupRow";

/** Closes the sheet and searches around the device; hidden when permission is denied. */
export function NearMeRow({ nearMe, onClose }) {
  if (!nearMe.isAvailable) return null;

  function searchNearMe() {
    onClose();
    nearMe.locateDevice();
  }

  return <LookupRow icon="navigation" tone="primary" title="Near me" onPress={searchNearMe} />;
}
