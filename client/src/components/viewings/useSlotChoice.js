import { useState } from "react";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatSlot } from "../../utils/slotFormat";

/** The provider's choice among the proposed slots. It starts at the first one that is free. */
export function useSlotChoice({ slots, overlappingSlots, listing }) {
  const now = useCurrentTime();
  const [pressedSlot, setPressedSlot] = useState(null);

  const options = slots.map((slot) => ({
    slot,
    label: formatSlot(slot, listing.timeZone),
    hasPassed: Date.parse(slot) <= now,
    isOverlapping: overlappingSlots.includes(slot),
  }));
  const futureOptions = options.filter((option) => !option.hasPassed);
  const selectedOption =
    futureOptions.find((option) => option.slot === pressedSlot) ??
    futureOptions.find((option) => !option.isOverlapping) ??
    futureOptions[0];

  return { options, selectedSlot: selectedOption?.slot ?? null, selectSlot: setPressedSlot };
}
