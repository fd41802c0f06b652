import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { LIMITS } from "../../services/api/constants";
import { spacing } from "../../theme/theme";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SearchField } from "../shared/SearchField";
import { TextButton } from "../shared/TextButton";
import { StatusFilter } from "./StatusFilter";

export function MyListingsHeader({
  searchText,
  onSearchTextChange,
  status,
  onStatusChange,
  counts,
  hasNoListings,
  selection,
}) {
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const selectedCount = selection.listings.length;

  const defaultProps = {
    title: "My listings",
    action: <TextButton label="Import" onPress={() => navigation.navigate("ListingImport")} />,
  };
  const selectionProps = {
    variant: "close",
    title: selectedCount === 0 ? "Select listings" : `${formatNumber(selectedCount)} selected`,
    onBack: selection.endSelection,
    action: selectedCount > 0 && <TextButton label="Deselect all" onPress={selection.selectNone} />,
  };
  const selectAction = selection.isSelecting
    ? { label: "Select all", disabled: selection.isLoading, onPress: selection.selectAllMatches }
    : { label: "Select", onPress: selection.selectNone };

  if (hasNoListings) return <ScreenHeader {...defaultProps} />;
  return (
    <ScreenHeader
      {...(selection.isSelecting ? selectionProps : defaultProps)}
      contentStyle={styles.content}
    >
      <View style={styles.searchRow}>
        <SearchField
          placeholder="Search listings"
          maxLength={LIMITS.OwnListingSearchText.maxLength}
          value={searchText}
          onChange={onSearchTextChange}
          style={styles.search}
        />
        <TextButton {...selectAction} />
      </View>
      <StatusFilter status={status} counts={counts} onChange={onStatusChange} />
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingHorizontal: 0, paddingBottom: spacing.sm },
  searchRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  search: { flex: 1 },
});
