import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useMyListings } from "../../hooks/useMyListings";
import { LIMITS } from "../../services/api/constants";
import { spacing } from "../../theme/theme";
import { getListingTitle, prefixUnitCode } from "../../utils/ownListings";
import { flattenPages } from "../../utils/pagination";
import { LookupSheet } from "../browse/places/LookupSheet";
import { Button } from "../shared/Button";
import { ErrorNotice } from "../shared/ErrorNotice";
import { ListingRow } from "../shared/ListingRow";
import { Notice } from "../shared/Notice";
import { QueryContent } from "../shared/QueryContent";

/** Adds the photos of one of the provider's listings, without uploading them again. */
export function CopyPhotosSheet({ visible, photoUploads, onClose }) {
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedValue(searchText.trim()) || undefined;

  function copyPhotos(photos) {
    photoUploads.addStoredPhotos(photos);
    onClose();
  }

  return (
    <LookupSheet
      visible={visible}
      onClose={onClose}
      title="Copy photos from"
      placeholder="Search your listings"
      maxLength={LIMITS.OwnListingSearchText.maxLength}
      value={searchText}
      onChange={setSearchText}
    >
      <SourceListings q={q} photoUploads={photoUploads} onSelect={copyPhotos} />
    </LookupSheet>
  );
}

function describePhotos(addableCount, photoCount, { formatCount }) {
  if (addableCount === 0) return "Already added";
  const photos = formatCount(photoCount, "photo");
  return addableCount < photoCount ? `Adds ${addableCount} of ${photos}` : photos;
}

function SourceListings({ q, photoUploads, onSelect }) {
  const formatters = useFormatters();
  const query = useMyListings({ q, hasPhotos: true });
  const listings = flattenPages(query.data);

  function renderListing(listing) {
    const photos = photoUploads.filterAddablePhotos(listing.photos);
    const detail = describePhotos(photos.length, listing.photos.length, formatters);
    return (
      <ListingRow
        key={listing.id}
        listing={{ title: getListingTitle(listing), thumbnailUrl: listing.photos[0]?.thumbnailUrl }}
        subtitle={prefixUnitCode(listing, detail)}
        disabled={photos.length === 0}
        onPress={() => onSelect(photos)}
      />
    );
  }

  return (
    <QueryContent query={query}>
      {() => (
        <View style={styles.rows}>
          {listings.map(renderListing)}
          {listings.length === 0 && (
            <Notice icon="search" message="No listing with photos matches this search." />
          )}
          <ErrorNotice error={query.error} />
          {query.hasNextPage && (
            <Button
              label="Show more"
              variant="secondary"
              busy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          )}
        </View>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.lg, padding: spacing.gutter },
});
