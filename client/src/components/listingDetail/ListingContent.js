import { StyleSheet, View } from "react-native";
import { addPriceBasis } from "../../services/listingPricing";
import { spacing } from "../../theme/theme";
import { AmenitiesSection } from "./AmenitiesSection";
import { DescriptionSection } from "./DescriptionSection";
import { KeyFacts } from "./KeyFacts";
import { ListingHeading } from "./ListingHeading";
import { LocationSection } from "./LocationSection";
import { PhotoCarousel } from "./PhotoCarousel";
import { ProviderRow } from "./ProviderRow";
import { TermsSection } from "./TermsSection";

/**
 * A whole listing, for a parent that scrolls. It omits what a draft lacks. `providerActions` go
 * beside the provider, and `detailsFallback` replaces everything that a search result lacks.
 */
export function ListingContent({ listing, providerActions, detailsFallback }) {
  const pricedListing = addPriceBasis(listing);

  return (
    <View>
      <PhotoCarousel photos={listing.photos} />
      <View style={styles.body}>
        <ListingHeading listing={listing} />
        <KeyFacts listing={pricedListing} />
        {detailsFallback ?? (
          <>
            {listing.provider && (
              <ProviderRow provider={listing.provider} actions={providerActions} />
            )}
            <DescriptionSection description={listing.description} />
            <AmenitiesSection amenities={listing.amenities} />
            <TermsSection listing={pricedListing} />
            <LocationSection listing={listing} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg, padding: spacing.gutter },
});
