import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { radius, spacing } from "../../theme/theme";
import { PhotoGallery } from "../listingDetail/PhotoGallery";
import { Badge } from "../shared/Badge";
import { ListingPhoto } from "../shared/ListingPhoto";
import { Touchable } from "../shared/Touchable";

/** A scrolling line of photos that open the gallery. A photo may have a `badge` ({label, tone}). */
export function PhotoStrip({ photos, photoHeight }) {
  const [galleryIndex, setGalleryIndex] = useState(null);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {photos.map(({ id, thumbnailUrl, badge }, index) => (
          <Touchable
            key={id}
            accessibilityLabel={`${badge ? `${badge.label} photo` : "Photo"} ${index + 1}`}
            onPress={() => setGalleryIndex(index)}
          >
            <ListingPhoto
              url={thumbnailUrl}
              style={[styles.photo, { height: photoHeight, width: photoHeight * 1.5 }]}
            />
            {badge && <Badge {...badge} style={styles.badge} />}
          </Touchable>
        ))}
      </ScrollView>
      {galleryIndex !== null && (
        <PhotoGallery
          photos={photos}
          initialIndex={galleryIndex}
          onClose={() => setGalleryIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The photos scroll to the edge of the padded screen or card that contains them.
  strip: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  photo: { borderRadius: radius.control },
  badge: { position: "absolute", top: spacing.xs, left: spacing.xs },
});
