import { isListingGone, useListing } from "../../hooks/useListing";
import { colors } from "../../theme/theme";
import { EmptyState } from "../shared/EmptyState";
import { ErrorNotice } from "../shared/ErrorNotice";
import { Notice } from "../shared/Notice";
import { QueryContent } from "../shared/QueryContent";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { DetailSkeleton, ListingSkeleton } from "./DetailSkeleton";
import { ListingDetailView } from "./ListingDetailView";

/** Opens at once from `card`, a search result, and fills in the rest when the listing loads. */
export function ListingDetailScreen({ navigation, route }) {
  const { listingId, card } = route.params;
  const query = useListing(listingId);

  if (isListingGone(query)) {
    return (
      <StatusScreen>
        <EmptyState
          icon="eye-off"
          tone="neutral"
          title="No longer available"
          message="This space was taken off Floorlark, or its provider is updating it."
          actionLabel="Browse other spaces"
          onAction={() => navigation.popTo("Tabs", { screen: "Browse" })}
        />
      </StatusScreen>
    );
  }
  if (query.data) return <ListingDetailView listing={{ ...card, ...query.data }} />;
  // A deep link's query string can set `card` to any text.
  if (card?.id === listingId) {
    return (
      <ListingDetailView
        listing={toPartialListing(card)}
        detailsFallback={<DetailsStatus query={query} />}
      />
    );
  }
  return (
    <StatusScreen>
      <QueryContent query={query} skeleton={<ListingSkeleton />} />
    </StatusScreen>
  );
}

function toPartialListing(card) {
  const { thumbnailUrl } = card;
  const photos = thumbnailUrl ? [{ url: thumbnailUrl, thumbnailUrl }] : [];
  return { ...card, photos, status: "verified", allowedActions: ["save"] };
}

function DetailsStatus({ query }) {
  if (query.isPaused) {
    return (
      <Notice
        icon="wifi-off"
        message="The rest of this listing will load when you're back online."
      />
    );
  }
  return query.isError ? (
    <ErrorNotice error={query.error} onRetry={() => query.refetch()} />
  ) : (
    <DetailSkeleton />
  );
}

function StatusScreen({ children }) {
  return (
    <Screen backgroundColor={colors.card}>
      <ScreenHeader title="Listing" />
      {children}
    </Screen>
  );
}
