import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, spacing } from "../../theme/theme";
import { listTerms } from "../../utils/listingDetailText";
import { AppText } from "../shared/AppText";
import { ListingSection } from "./ListingSection";

export function TermsSection({ listing }) {
  const terms = listTerms(listing, useFormatters());
  if (terms.length === 0) return null;

  return (
    <ListingSection title="Price and terms">
      {terms.map(({ label, value }) => (
        <View key={label} accessible style={styles.row}>
          <AppText color={colors.textSecondary}>{label}</AppText>
          <AppText variant="subheading">{value}</AppText>
        </View>
      ))}
    </ListingSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
});
