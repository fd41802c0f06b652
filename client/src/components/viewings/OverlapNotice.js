import { formatSlot } from "../../utils/slotFormat";
import { OVERLAP_WARNING } from "../../utils/viewingLabels";
import { Notice } from "../shared/Notice";

export function OverlapNotice({ viewing }) {
  const { overlappingSlots, chosenSlot, listing } = viewing;
  if (overlappingSlots.length === 0) return null;

  const slotTexts = overlappingSlots.map((slot) => formatSlot(slot, listing.timeZone));
  const textProps = chosenSlot
    ? { message: OVERLAP_WARNING }
    : { title: OVERLAP_WARNING, message: slotTexts.join("\n") };
  return <Notice tone="warning" icon="alert-triangle" {...textProps} />;
}
