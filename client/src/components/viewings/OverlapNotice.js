import { formatSlotList } from "../../utils/slotFormat";
import { OVERLAP_WARNING } from "../../utils/viewingLabels";
import { Notice } from "../shared/Notice";

export function OverlapNotice({ viewing }) {
  const { overlappingSlots, chosenSlot, listing } = viewing;
  if (overlappingSlots.length === 0) return null;

  const message = chosenSlot
    ? OVERLAP_WARNING
    : `${OVERLAP_WARNING}: ${formatSlotList(overlappingSlots, listing.timeZone)}`;
  return <Notice tone="warning" icon="alert-triangle" message={message} />;
}
