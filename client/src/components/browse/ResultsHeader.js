import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { sizes, spacing } from "../../theme/theme";
import { createOptions } from "../../utils/listingLabels";
import { hasCenter } from "../../utils/searchFilter/searchState";
import { SaveSearchButton } from "../saved/SaveSearchButton";
import { AppText } from "../shared/AppText";
import { InlineSelect } from "./InlineSelect";

const SORT_OPTIONS = createOptions({ newest: "Newest", price: "Lowest price", size: "Largest" });
const SORT_OPTIONS_WITH_DISTANCE = [{ value: "distance", label: "Nearest" }, ...SORT_OPTIONS];

/** The result count, "Save search" and the sort. `listingCount` is undefined while it loads. */
export function ResultsHeader({ search, listingCount, onSearchChange }) {
  const { formatCount } = useFormatters();

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="subheading" style={styles.count}>
        {listingCount === undefined ? "Spaces" : formatCount(listingCount, "space")}
      </AppText>
      <SaveSearchButton search={search} />
      <InlineSelect
        title="Sort by"
        options={hasCenter(search.filter) ? SORT_OPTIONS_WITH_DISTANCE : SORT_OPTIONS}
        value={search.sort}
        onChange={(sort) => onSearchChange({ ...search, sort })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.control,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    columnGap: spacing.lg,
  },
  count: { flexGrow: 1 },
});
