import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { addPriceBasis } from "../../services/listingPricing";
import { colors, sizes, spacing } from "../../theme/theme";
import { describeFooterPrice } from "../../utils/listingDetailText";
import { ListingPrice } from "../browse/ListingPrice";
import { AppText } from "../shared/AppText";
import { Button } from "../shared/Button";
import { Footer } from "../shared/Footer";
import { RequestViewingButton } from "../viewings/RequestViewingButton";

/** The price and the viewer's main action, which is unknown while `isPartial`. */
export function DetailFooter({ listing, isPartial }) {
  return (
    <Footer>
      <View style={styles.row}>
        {listing.price ? <FooterPrice listing={addPriceBasis(listing)} /> : null}
        <View style={styles.action}>
          <MainAction listing={listing} isPartial={isPartial} />
        </View>
      </View>
    </Footer>
  );
}

function FooterPrice({ listing }) {
  const formatters = useFormatters();

  return (
    <View accessible style={styles.price}>
      <ListingPrice listing={listing} showBasis={false} />
      <AppText variant="caption" color={colors.textSecondary}>
        {describeFooterPrice(listing, formatters)}
      </AppText>
    </View>
  );
}

function MainAction({ listing, isPartial }) {
  const navigation = useNavigation();

  if (isPartial) return <Button label="Request viewing" variant="booking" disabled />;
  if (listing.allowedActions.includes("edit")) {
    return (
      <Button
        label="Edit listing"
        icon="edit-2"
        onPress={() => navigation.navigate("ListingEditor", { listingId: listing.id })}
      />
    );
  }
  return <RequestViewingButton listing={listing} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  // On a shared line the price takes nearly all spare width; on its own, the action fills it.
  price: { flexGrow: 100 },
  action: { flexGrow: 1 },
});
