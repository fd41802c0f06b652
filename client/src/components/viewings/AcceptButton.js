import { useIsOnline } from "../../hooks/useIsOnline";
import { useAcceptViewing } from "../../hooks/useViewingMutations";
import { formatShortSlot } from "../../utils/slotFormat";
import { Button } from "../shared/Button";

/** Accepts `slot`, which is null once every proposed slot has passed. */
export function AcceptButton({ viewing, slot, style }) {
  const isOnline = useIsOnline();
  const acceptance = useAcceptViewing(viewing);
  if (!slot) return null;

  return (
    <Button
      label={`Accept ${formatShortSlot(slot, viewing.listing.timeZone)}`}
      busy={acceptance.isPending}
      disabled={!isOnline}
      onPress={() => acceptance.mutate(slot)}
      style={style}
    />
  );
}
