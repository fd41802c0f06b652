import { StyleSheet, View } from "react-native";
import { AppText } from "../shared/AppText";
import { ListingPrice } from "./ListingPrice";

/** A card's price above its title. The order is reversed so that the title is read first. */
export function ListingHeadline({ listing, titleLineCount, showBasis, priceStyle }) {
  return (
    <View style={styles.headline}>
      <AppText variant="subheading" numberOfLines={titleLineCount}>
        {listing.title}
      </AppText>
      <ListingPrice listing={listing} showBasis={showBasis} style={priceStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: "column-reverse", gap: 2 },
});
