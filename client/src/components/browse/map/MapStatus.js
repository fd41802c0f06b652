import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../context/FormattersContext";
import { colors, radius, shadows, spacing } from "../../../theme/theme";
import { AppText } from "../../shared/AppText";
import { ErrorNotice } from "../../shared/ErrorNotice";

/** The result count at the top of the map, or the error of its request. */
export function MapStatus({ mapQuery, listingCount }) {
  const { formatCount } = useFormatters();

  function getStatusText() {
    if (listingCount === undefined || mapQuery.isPending || mapQuery.isPlaceholderData) {
      return "Searching…";
    }
    if (listingCount === 0) return "No spaces here. Move the map or zoom out.";
    return formatCount(listingCount, "space");
  }

  if (mapQuery.isError) {
    return (
      <ErrorNotice
        error={mapQuery.error}
        onRetry={() => mapQuery.refetch()}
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
