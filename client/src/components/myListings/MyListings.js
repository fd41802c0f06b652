import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useListingSelection } from "../../hooks/useListingSelection";
import { useMyListingCounts, useMyListings } from "../../hooks/useMyListings";
import { Button } from "../shared/Button";
import { Footer } from "../shared/Footer";
import { OfflineBanner } from "../shared/OfflineBanner";
import { PaginatedList } from "../shared/PaginatedList";
import { Screen } from "../shared/Screen";
import { MyListingCard } from "./MyListingCard";
import { MyListingMenu } from "./MyListingMenu";
import { MyListingsEmptyState } from "./MyListingsEmptyState";
import { MyListingsHeader } from "./MyListingsHeader";
import { SelectableListingCard } from "./SelectableListingCard";
import { SelectionFooter } from "./SelectionFooter";

export function MyListings({ initialSelectedIds, status, onStatusChange }) {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const listQuery = useMyListings({ q, status });
  const countsQuery = useMyListingCounts(q);
  const selection = useListingSelection({ q, status }, initialSelectedIds);
  // The listing outlives `isOpen`, so that the menu keeps its content while it closes.
  const [menu, setMenu] = useState(null);
  const openMenu = useCallback((listing) => setMenu({ listing, isOpen: true }), []);

  const refetchListings = () => Promise.all([listQuery.refetch(), countsQuery.refetch()]);

  function clearFilter() {
    setSearchText("");
    onStatusChange(undefined);
  }

  // The status filter follows the listings, unless some of them still need attention.
  function finishSubmission({ failures }) {
    selection.endSelection();
    if (status && failures.length === 0) onStatusChange("pending");
  }

  function renderListing({ item }) {
    if (!selection.isSelecting) {
      return (
        <MyListingCard listing={item} onOpenMenu={openMenu} onSelect={selection.toggleListing} />
      );
    }
    return (
      <SelectableListingCard
        listing={item}
        isSelected={selection.isSelected(item)}
        onToggle={selection.toggleListing}
      />
    );
  }

  return (
    <Screen>
      <MyListingsHeader
        searchText={searchText}
        onSearchTextChange={setSearchText}
        status={status}
        onStatusChange={onStatusChange}
        counts={countsQuery.data}
        hasNoListings={!q && !status && listQuery.data?.pages[0].items.length === 0}
        selection={selection}
      />
      <OfflineBanner />
      <PaginatedList
        // A new filter starts at the top of its results.
        key={`${status}:${q}`}
        query={listQuery}
        renderItem={renderListing}
        onRefresh={refetchListings}
        empty={<MyListingsEmptyState q={q} status={status} onClearFilter={clearFilter} />}
      />
      {selection.isSelecting ? (
        <SelectionFooter
          listings={selection.listings}
          onSubmitted={finishSubmission}
          onArchived={selection.endSelection}
        />
      ) : (
        <Footer>
          <Button
            icon="plus"
            label="New listing"
            onPress={() => navigation.navigate("ListingEditor")}
          />
        </Footer>
      )}
      {menu && (
        <MyListingMenu
          listing={menu.listing}
          visible={menu.isOpen}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </Screen>
  );
}
