import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, opacity, radius, spacing } from "../../theme/theme";
import { describeLocation, describeSpace } from "../../utils/listingCardText";
import { AVAILABILITY_LABELS } from "../../utils/listingLabels";
import { ListingLink } from "../browse/ListingLink";
import { ListingPrice } from "../browse/ListingPrice";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";
import { ListingPhoto } from "../shared/ListingPhoto";

const AVAILABILITY_TONES = { updating: "warning", unavailable: "neutral" };

/** A saved listing's photo and facts. Only an available listing opens. */
export function FavouriteSummary({ favourite: { listing, card } }) {
  const formatters = useFormatters();

  if (card === null) {
    return (
      <View accessible style={styles.summary}>
        <ListingPhoto url={listing.thumbnailUrl} style={[styles.photo, styles.dimmed]} />
        <View style={styles.text}>
          <Badge
            label={AVAILABILITY_LABELS[listing.availability]}
            tone={AVAILABILITY_TONES[listing.availability]}
            style={styles.firstLine}
          />
          <Title>{listing.title}</Title>
          <DetailLine numberOfLines={1}>{describeLocation(listing, formatters)}</DetailLine>
        </View>
      </View>
    );
  }
  return (
    <ListingLink listing={card} style={styles.summary}>
      <ListingPhoto url={card.thumbnailUrl} style={styles.photo} />
      <View style={styles.text}>
        <ListingPrice
          listing={card}
          showBasis={card.priceBasis === "per_person"}
          stacked
          style={styles.firstLine}
        />
        <Title>{card.title}</Title>
        <DetailLine>{describeSpace(card, formatters)}</DetailLine>
        <DetailLine numberOfLines={1}>{describeLocation(card, formatters)}</DetailLine>
      </View>
    </ListingLink>
  );
}

function Title({ children }) {
  return (
    <AppText variant="label" numberOfLines={2}>
      {children}
    </AppText>
  );
}

function DetailLine(textProps) {
  return <AppText variant="caption" color={colors.textSecondary} {...textProps} />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", gap: spacing.md, padding: spacing.md },
  photo: { width: "32%", minHeight: 88, borderRadius: radius.control },
  dimmed: { opacity: opacity.disabled },
  text: { flex: 1, gap: 2 },
  // Leaves room for the heart.
  firstLine: { marginRight: spacing.xxxl, marginBottom: 2 },
});
