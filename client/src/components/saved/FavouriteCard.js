import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, sizes, spacing } from "../../theme/theme";
import { CompactListing } from "../browse/CompactListing";
import { ListingLink } from "../browse/ListingLink";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";
import { Card } from "../shared/Card";
import { Icon } from "../shared/Icon";
import { Touchable } from "../shared/Touchable";
import { SaveButton } from "./SaveButton";

const PRICE_CHANGE_BADGES = {
  dropped: { label: "Price dropped", icon: "trending-down", tone: "success" },
  rose: { label: "Price rose", icon: "trending-up", tone: "warning" },
};

export const FavouriteCard = memo(function FavouriteCard({ favourite, onEditNote }) {
  const { listing, card, note, priceChange } = favourite;

  return (
    <Card style={styles.card}>
      {card ? (
        <ListingLink listing={card} style={styles.summary}>
          <CompactListing listing={card} />
        </ListingLink>
      ) : (
        <View accessible style={styles.summary}>
          <CompactListing listing={listing} />
        </View>
      )}
      {/* An unavailable listing cannot be saved again. */}
      <SaveButton
        listingId={listing.id}
        variant="plain"
        offersUndo={card !== null}
        style={styles.saveButton}
      />
      {priceChange && <PriceChange {...priceChange} />}
      <Touchable
        accessibilityLabel={note ? `Edit note: ${note}` : "Add a note"}
        onPress={() => onEditNote(favourite)}
        style={styles.note}
      >
        <Icon
          name={note ? "edit-3" : "plus"}
          size={16}
          color={note ? colors.textSecondary : colors.primary}
        />
        <AppText
          variant={note ? "bodySmall" : "label"}
          color={note ? colors.text : colors.primary}
          numberOfLines={3}
          style={styles.noteText}
        >
          {note ?? "Add a note"}
        </AppText>
      </Touchable>
    </Card>
  );
});

function PriceChange({ direction, savedPrice }) {
  const { formatPrice } = useFormatters();

  return (
    <View accessible style={styles.priceChange}>
      <Badge {...PRICE_CHANGE_BADGES[direction]} />
      <AppText variant="caption" color={colors.textSecondary}>
        {`${formatPrice(savedPrice)} when you saved it`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { padding: spacing.md },
  saveButton: { position: "absolute", top: spacing.xs, right: spacing.xs },
  priceChange: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  note: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  noteText: { flex: 1 },
});
