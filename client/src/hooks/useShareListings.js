import { useDevice } from "../context/DeviceContext";
import { useFormatters } from "../context/FormattersContext";
import { useSnackbar } from "../context/SnackbarContext";
import { getShareUrl } from "../services/api/listingDetailApi";
import { addPriceBasis } from "../services/listingPricing";
import { getErrorMessage } from "../utils/errorMessages/getErrorMessage";
import { describePrice } from "../utils/listingCardText";

/** Returns a function that opens the share sheet with a link to each listing's public page. */
export function useShareListings() {
  const { shareText } = useDevice();
  const formatters = useFormatters();
  const showSnackbar = useSnackbar();

  function describeListing(listing) {
    const priceText = describePrice(addPriceBasis(listing), formatters);
    return `${listing.title}, ${priceText}\n${getShareUrl(listing.id)}`;
  }

  return async function shareListings(listings) {
    try {
      await shareText({
        title: listings.length === 1 ? listings[0].title : "My shortlist on Floorlark",
        message: listings.map(describeListing).join("\n\n"),
      });
    } catch (error) {
      showSnackbar(getErrorMessage(error));
    }
  };
}
