import { StyleSheet } from "react-native";
import { radius } from "../../theme/theme";
import { ListingPhoto } from "../shared/ListingPhoto";
import { EvidenceRow } from "./EvidenceRow";
import { useReviewNavigation } from "./useReviewNavigation";

/** Each matching photo beside its counterpart. The older listing is the likelier original. */
export function PhotoMatchList({ matches, listing }) {
  const { openReview } = useReviewNavigation("listing");

  return matches.map(({ photo, otherPhoto, otherListing }) => {
    const age = otherListing.createdAt <= listing.createdAt ? "Older listing" : "Newer listing";
    return (
      <EvidenceRow
        key={photo.id}
        leading={
          <>
            <ListingPhoto url={photo.thumbnailUrl} style={styles.photo} />
            <ListingPhoto url={otherPhoto.thumbnailUrl} style={styles.photo} />
          </>
        }
        text={otherListing.title ?? "Untitled listing"}
        caption={otherListing.city ? `${age} · ${otherListing.city}` : age}
        onPress={() => openReview(otherListing.id)}
      />
    );
  });
}

const styles = StyleSheet.create({
  photo: { width: 44, height: 44, borderRadius: radius.small },
});
