import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, spacing } from "../../theme/theme";
import { describeRating } from "../../utils/listingDetailText";
import { AppText } from "../shared/AppText";
import { Avatar } from "../shared/Avatar";

/** The provider and `actions`, which wrap onto their own line when they do not fit. */
export function ProviderRow({ provider, actions }) {
  const formatters = useFormatters();

  return (
    <View style={styles.row}>
      <View accessible style={styles.provider}>
        <Avatar name={provider.firstName} />
        <View style={styles.text}>
          <AppText variant="subheading">{provider.firstName}</AppText>
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {provider.ratingCount > 0 && (
              <AppText variant="bodySmall" color={colors.rating}>
                {"★ "}
              </AppText>
            )}
            {describeRating(provider, formatters)}
          </AppText>
        </View>
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  // On a shared line the provider takes nearly all spare width; on their own, the actions fill it.
  provider: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  actions: { flexGrow: 1, flexDirection: "row", gap: spacing.sm },
  text: { flexShrink: 1 },
});
