import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "../../theme/theme";
import { LISTING_STATUSES } from "../../utils/ownListings";
import { Card } from "../shared/Card";
import { Icon } from "../shared/Icon";
import { MyListingSummary } from "./MyListingSummary";

export const SelectableListingCard = memo(function SelectableListingCard({
  listing,
  isSelected,
  onToggle,
}) {
  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      tone={LISTING_STATUSES[listing.status].tone}
      onPress={() => onToggle(listing)}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={[styles.checkbox, isSelected && styles.checkedCheckbox]}>
        {isSelected && <Icon name="check" size={16} color={colors.textInverse} />}
      </View>
      <View style={styles.content}>
        <MyListingSummary listing={listing} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.md },
  selectedCard: { backgroundColor: colors.primarySurface },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  checkedCheckbox: { borderColor: colors.primary, backgroundColor: colors.primary },
  content: { flex: 1 },
});
