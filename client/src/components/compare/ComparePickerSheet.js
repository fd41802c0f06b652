import { useState } from "react";
import { StyleSheet } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, spacing } from "../../theme/theme";
import { MAX_COMPARED_COUNT, MIN_COMPARED_COUNT } from "../../utils/comparison";
import { describePrice } from "../../utils/listingCardText";
import { Button } from "../shared/Button";
import { FullSheet } from "../shared/FullSheet";
import { Icon } from "../shared/Icon";
import { ListingRow } from "../shared/ListingRow";
import { SheetScrollView } from "../shared/SheetScrollView";

/** Lets the user choose which of the saved listings to compare. */
export function ComparePickerSheet({ visible, cards, favouritesQuery, onCompare, onClose }) {
  const formatters = useFormatters();
  const [checkedIds, setCheckedIds] = useState([]);
  // A checked listing may have left Saved since the sheet was last open.
  const selectedIds = checkedIds.filter((id) => cards.some((card) => card.id === id));
  const canCompare = selectedIds.length >= MIN_COMPARED_COUNT;

  function renderRow(card) {
    const isSelected = selectedIds.includes(card.id);
    const nextIds = isSelected
      ? selectedIds.filter((id) => id !== card.id)
      : [...selectedIds, card.id];
    return (
      <ListingRow
        key={card.id}
        role="checkbox"
        aria-checked={isSelected}
        disabled={nextIds.length > MAX_COMPARED_COUNT}
        listing={card}
        subtitle={`${describePrice(card, formatters)} · ${card.district}`}
        trailing={
          <Icon
            name={isSelected ? "check-square" : "square"}
            size={24}
            color={isSelected ? colors.primary : colors.inputBorder}
          />
        }
        onPress={() => setCheckedIds(nextIds)}
      />
    );
  }

  return (
    <FullSheet
      visible={visible}
      onClose={onClose}
      title={`Choose ${MIN_COMPARED_COUNT} to ${MAX_COMPARED_COUNT} spaces`}
      footer={
        <Button
          label={canCompare ? `Compare ${selectedIds.length} spaces` : "Compare"}
          disabled={!canCompare}
          onPress={() => onCompare(selectedIds)}
        />
      }
    >
      <SheetScrollView contentContainerStyle={styles.rows}>
        {cards.map(renderRow)}
        {favouritesQuery.hasNextPage && (
          <Button
            label="Show more"
            variant="secondary"
            busy={favouritesQuery.isFetchingNextPage}
            onPress={() => favouritesQuery.fetchNextPage()}
          />
        )}
      </SheetScrollView>
    </FullSheet>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.lg, padding: spacing.gutter },
});
