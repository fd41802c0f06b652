import { formatRelativeTime } from "../../utils/dates";
import { AUDIT_ACTIONS } from "../../utils/moderation/labels";
import { EvidenceRow } from "./EvidenceRow";
import { useReviewNavigation } from "./useReviewNavigation";

export function RejectionList({ rejections, listing }) {
  const { openReview } = useReviewNavigation("listing");

  return rejections.map(({ id, action, itemId, reason, createdAt }) => {
    const isSameListing = itemId === listing.id;
    const event = `${AUDIT_ACTIONS[action].label} ${formatRelativeTime(createdAt)}`;
    return (
      <EvidenceRow
        key={id}
        text={reason ? `“${reason}”` : "The reason was erased with the account."}
        caption={`${event} · ${isSameListing ? "this listing" : "another listing"}`}
        onPress={isSameListing ? undefined : () => openReview(itemId)}
      />
    );
  });
}
