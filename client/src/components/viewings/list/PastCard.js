import { useWindowDimensions } from "react-native";
import { formatSlot } from "../../../utils/slotFormat";
import { describeViewingStatus, VIEWING_STATUSES } from "../../../utils/viewingLabels";
import { Badge } from "../../shared/Badge";
import { Card } from "../../shared/Card";
import { Divider } from "../../shared/Divider";
import { ListingRow } from "../../shared/ListingRow";
import { ViewingRating } from "../ViewingRating";
import { RequestLink } from "./RequestLink";

// Below this width, a badge beside the title would leave room for only one word.
const MIN_INLINE_BADGE_WIDTH = 360;

function describeOutcome(viewing) {
  if (viewing.status === "completed") {
    return formatSlot(viewing.chosenSlot, viewing.listing.timeZone);
  }
  return viewing.declineReason ?? viewing.cancelReason ?? describeViewingStatus(viewing);
}

/** A declined, cancelled, expired or completed request, for either party. */
export function PastCard({ viewing }) {
  const { label, tone } = VIEWING_STATUSES[viewing.status];
  const { width, fontScale } = useWindowDimensions();
  const isBadgeInline = width / fontScale >= MIN_INLINE_BADGE_WIDTH;
  const badge = <Badge label={label} tone={tone} />;
  const namePrefix = viewing.role === "provider" ? `${viewing.seeker.firstName} · ` : "";

  return (
    <Card tone="neutral">
      <RequestLink viewing={viewing}>
        {!isBadgeInline && badge}
        <ListingRow
          listing={viewing.listing}
          subtitle={`${namePrefix}${describeOutcome(viewing)}`}
          trailing={isBadgeInline && badge}
        />
      </RequestLink>
      {viewing.allowedActions.includes("rate") && (
        <>
          <Divider />
          <ViewingRating viewing={viewing} />
        </>
      )}
    </Card>
  );
}
