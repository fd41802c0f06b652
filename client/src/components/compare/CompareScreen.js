import { useFormatters } from "../../context/FormattersContext";
import { useListingsByIds } from "../../hooks/useListing";
import { useShareListings } from "../../hooks/useShareListings";
import { addPriceBasis } from "../../services/listingPricing";
import { colors } from "../../theme/theme";
import { MIN_COMPARED_COUNT } from "../../utils/comparison";
import { Banner } from "../shared/Banner";
import { EmptyState } from "../shared/EmptyState";
import { IconButton } from "../shared/IconButton";
import { OfflineBanner } from "../shared/OfflineBanner";
import { QueryContent } from "../shared/QueryContent";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { CompareSkeleton } from "./CompareSkeleton";
import { ComparisonTable } from "./ComparisonTable";

export function CompareScreen({ navigation, route }) {
  const { listingIds } = route.params;
  const { formatCount } = useFormatters();
  const query = useListingsByIds(listingIds);
  const shareListings = useShareListings();
  const canCompare = query.data?.length >= MIN_COMPARED_COUNT;

  function renderComparison(listings) {
    if (!canCompare) {
      return (
        <EmptyState
          icon="columns"
          tone="neutral"
          title="Not enough to compare"
          message="Some of the spaces you chose are no longer available."
          actionLabel="Back to Saved"
          onAction={() => navigation.goBack()}
        />
      );
    }
    const missingCount = listingIds.length - listings.length;
    return (
      <>
        <OfflineBanner message="Offline. Reconnect to send requests." />
        {missingCount > 0 && (
          <Banner
            icon="eye-off"
            message={`${formatCount(missingCount, "space is", "spaces are")} no longer available.`}
          />
        )}
        <ComparisonTable listings={listings.map(addPriceBasis)} />
      </>
    );
  }

  return (
    <Screen backgroundColor={colors.card}>
      <ScreenHeader
        title="Compare"
        iconActions={
          canCompare && (
            <IconButton
              icon="share"
              label="Share shortlist"
              onPress={() => shareListings(query.data)}
            />
          )
        }
      />
      <QueryContent query={query} skeleton={<CompareSkeleton />}>
        {renderComparison}
      </QueryContent>
    </Screen>
  );
}
