import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../context/FormattersContext";
import { colors, radius, shadows, spacing } from "../../../theme/theme";
import { AppText } from "../../shared/AppText";
import { ErrorNotice } from "../../shared/ErrorNotice";

/** The result count at the top of the map, or the error of either request. */
export function MapStatus({ mapQuery, summaryQuery }) {
  const { formatCount } = useFormatters();
  const failedQueries = [mapQuery, summaryQuery].filter((query) => query.isError);

  function getStatusText() {
    const summary = summaryQuery.data;
    if (!summary || mapQuery.isPending || mapQuery.isPlaceholderData) return "Searching…";
    if (summary.isAreaEmpty) return "No spaces here. Move the map or zoom out.";
    if (summary.listingCount === 0) return "No spaces here match these filters.";
    return formatCount(summary.listingCount, "space");
  }

  if (failedQueries.length > 0) {
    return (
      <ErrorNotice
        error={failedQueries[0].error}
        onRetry={() => failedQueries.forEach((query) => query.refetch())}
        style={[styles.anchor, shadows.floating]}
      />
    );
  }
  return (
    <View style={[styles.anchor, styles.centered]}>
      <View style={styles.pill}>
        <AppText aria-live="polite" variant="label" align="center">
          {getStatusText()}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", top: spacing.md, left: spacing.gutter, right: spacing.gutter },
  centered: { alignItems: "center", pointerEvents: "none" },
  pill: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
