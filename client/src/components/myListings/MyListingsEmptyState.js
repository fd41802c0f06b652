import { useNavigation } from "@react-navigation/native";
import { LISTING_STATUSES } from "../../utils/ownListings";
import { EmptyState } from "../shared/EmptyState";
import { TextButton } from "../shared/TextButton";

export function MyListingsEmptyState({ q, status, onClearFilter }) {
  const navigation = useNavigation();

  if (!q && !status) {
    return (
      <EmptyState
        icon="briefcase"
        title="List your first space"
        message="Add an office, a desk or a studio in minutes."
      >
        <TextButton
          icon="upload"
          label="Import from a spreadsheet"
          onPress={() => navigation.navigate("ListingImport")}
        />
      </EmptyState>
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
