import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, radius, spacing } from "../../theme/theme";
import { listKeyFacts } from "../../utils/listingDetailText";
import { Fact } from "../shared/Fact";

export function KeyFacts({ listing }) {
  const facts = listKeyFacts(listing, useFormatters());

  return (
    <View style={styles.facts}>
      {facts.map(({ label, value }) => (
        <Fact key={label} label={label} value={value} style={styles.fact} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  fact: { flexGrow: 1 },
});
