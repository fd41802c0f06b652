import { useState } from "react";
import { useInboxListings } from "../../hooks/useConversations";
import { flattenPages } from "../../utils/pagination";
import { Chip } from "../shared/Chip";
import { ChipRow } from "../shared/ChipRow";
import { InboxListingSheet } from "./InboxListingSheet";

export const NO_INBOX_FILTER = { isUnreadOnly: false, listing: null };

/** The Inbox's chips. The listing chip appears once the account has chats about its own spaces. */
export function InboxFilters({ filter, onChange }) {
  const listingsQuery = useInboxListings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { isUnreadOnly, listing } = filter;
  const hasListings = flattenPages(listingsQuery.data).length > 0;

  function selectListing(selectedListing) {
    setIsSheetVisible(false);
    onChange({ ...filter, listing: selectedListing });
  }

  return (
    <>
      <ChipRow>
        <Chip
          label="All"
          selected={!isUnreadOnly && listing === null}
          onPress={() => onChange(NO_INBOX_FILTER)}
        />
        <Chip
          label="Unread"
          selected={isUnreadOnly}
          onPress={() => onChange({ ...filter, isUnreadOnly: !isUnreadOnly })}
        />
        {hasListings && (
          <Chip
            role="button"
            icon="briefcase"
            label={listing ? "1 listing" : "By listing"}
            selected={listing !== null}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ChipRow>
      <InboxListingSheet
        visible={isSheetVisible}
        query={listingsQuery}
        selectedId={listing?.id ?? null}
        onSelect={selectListing}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
