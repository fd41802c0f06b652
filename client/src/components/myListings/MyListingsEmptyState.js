import { LISTING_STATUSES } from "../../utils/ownListings";
import { EmptyState } from "../shared/EmptyState";

export function MyListingsEmptyState({ q, status, onClearFilter }) {
  if (!q && !status) {
    return (
      <EmptyState
        icon="briefcase"
        title="List your first space"
        message="Add an office, a desk or a studio in a few minutes, or import many from a spreadsheet."
      />
    );
  }

  const noun = status ? `${LISTING_STATUSES[status].label.toLowerCase()} listings` : "listings";
  return (
    <EmptyState
      icon={q ? "search" : "inbox"}
      title={q ? `No ${noun} match` : `No ${noun}`}
      message={
        q
          ? "Try a title, address, city or unit code."
          : "Your listings appear here when they have this status."
      }
      actionLabel="Show all listings"
      onAction={onClearFilter}
    />
  );
}
