import { useNavigation } from "@react-navigation/native";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { addPriceBasis } from "../../services/listingPricing";
import { colors, sizes, spacing } from "../../theme/theme";
import { describeFooterPrice } from "../../utils/listingDetailText";
import { ListingPrice } from "../browse/ListingPrice";
import { AppText } from "../shared/AppText";
import { Button } from "../shared/Button";
import { Footer } from "../shared/Footer";
import { RequestViewingButton } from "../viewings/RequestViewingButton";

// Fits a seven-digit price. Only enlarged text leaves less, and moves the action to a second line.
const MIN_PRICE_WIDTH = 120;
const NARROW_BUTTON_PROPS = { compact: true, icon: null };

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
  const { fontScale } = useWindowDimensions();

  return (
    <View accessible style={[styles.price, { flexBasis: MIN_PRICE_WIDTH * fontScale }]}>
      <ListingPrice listing={listing} />
      <AppText variant="caption" color={colors.textSecondary}>
        {describeFooterPrice(listing, formatters)}
      </AppText>
    </View>
  );
}

function MainAction({ listing, isPartial }) {
  const navigation = useNavigation();
  const sizeProps = useIsNarrowScreen() ? NARROW_BUTTON_PROPS : {};

  if (isPartial) {
    return <Button label="Request viewing" variant="booking" disabled {...sizeProps} />;
  }
  if (listing.allowedActions.includes("edit")) {
    const openEditor = () => navigation.navigate("ListingEditor", { listingId: listing.id });
    return <Button label="Edit listing" icon="edit-2" onPress={openEditor} {...sizeProps} />;
  }
  return <RequestViewingButton listing={listing} {...sizeProps} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: spacing.sm,
  },
  // On a shared line the price takes nearly all spare width; on its own, the action fills it.
  price: { flexGrow: 100 },
  action: { flexGrow: 1 },
});
