import { addPriceBasis } from "../../services/listingPricing";
import { LISTING_TYPE_LABELS } from "../../utils/listingLabels";
import { AmenitiesSection } from "../listingDetail/AmenitiesSection";
import { KeyFacts } from "../listingDetail/KeyFacts";
import { LocationSection } from "../listingDetail/LocationSection";
import { TermsSection } from "../listingDetail/TermsSection";
import { AppText } from "../shared/AppText";
import { SectionCard } from "./SectionCard";

/** The rest of a listing. Its description is never collapsed, since a scam can hide at the end. */
export function ListingDetailsCard({ listing }) {
  const pricedListing = addPriceBasis(listing);
  const titleParts = [LISTING_TYPE_LABELS[listing.type] ?? "Details", listing.district];

  return (
    <SectionCard title={titleParts.filter(Boolean).join(" · ")}>
      <KeyFacts listing={pricedListing} />
      <AppText selectable>{listing.description}</AppText>
      <AmenitiesSection amenities={listing.amenities} />
      <TermsSection listing={pricedListing} />
      <LocationSection listing={listing} />
    </SectionCard>
  );
}
