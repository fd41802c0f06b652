import { StyleSheet } from "react-native";
import { colors } from "../../theme/theme";
import { flattenPages } from "../../utils/pagination";
import { Button } from "../shared/Button";
import { ErrorNotice } from "../shared/ErrorNotice";
import { Icon } from "../shared/Icon";
import { ListingRow } from "../shared/ListingRow";
import { ListRow } from "../shared/ListRow";
import { Sheet } from "../shared/Sheet";

function getRadioProps(isSelected) {
  return {
    role: "radio",
    "aria-checked": isSelected,
    trailing: (
      <Icon
        name={isSelected ? "check-circle" : "circle"}
        color={isSelected ? colors.primary : colors.inputBorder}
      />
    ),
  };
}

/** Picks one of the listings in the infinite `query`. `onSelect(null)` stands for all of them. */
export function InboxListingSheet({ visible, query, selectedId, onSelect, onClose }) {
  return (
    <Sheet visible={visible} onClose={onClose} title="Show chats about">
      <ListRow
        title="All listings"
        showChevron={false}
        onPress={() => onSelect(null)}
        style={styles.allListings}
        {...getRadioProps(selectedId === null)}
      />
      {flattenPages(query.data).map((listing) => (
        <ListingRow
          key={listing.id}
          listing={listing}
          subtitle={listing.address}
          onPress={() => onSelect(listing)}
          {...getRadioProps(listing.id === selectedId)}
        />
      ))}
      <ErrorNotice error={query.error} />
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="secondary"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  allListings: { paddingHorizontal: 0 },
});
