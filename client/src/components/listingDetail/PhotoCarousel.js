import { useState } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../../theme/theme";
import { Badge } from "../shared/Badge";
import { ListingPhoto } from "../shared/ListingPhoto";
import { FullPhoto } from "./FullPhoto";
import { PhotoGallery } from "./PhotoGallery";
import { PhotoPager } from "./PhotoPager";

export const CAROUSEL_ASPECT_RATIO = 1.29;

/** A listing's photos, with a position counter. A tap opens the gallery. */
export function PhotoCarousel({ photos }) {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [galleryIndex, setGalleryIndex] = useState(null);

  if (photos.length === 0) return <ListingPhoto style={styles.photo} />;

  function renderPhoto(photo, index) {
    return (
      <Pressable
        role="button"
        accessibilityLabel={`Photo ${index + 1} of ${photos.length}`}
        accessibilityHint="Opens the photo full screen"
        onPress={() => setGalleryIndex(index)}
      >
        <FullPhoto photo={photo} style={[styles.photo, { width }]} />
      </Pressable>
    );
  }

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || windowWidth)}>
      <PhotoPager
        photos={photos}
        pageWidth={width}
        renderPhoto={renderPhoto}
        onIndexChange={setVisibleIndex}
      />
      {photos.length > 1 && (
        <Badge
          tone="dark"
          label={`${visibleIndex + 1} / ${photos.length}`}
          style={styles.counter}
        />
      )}
      {galleryIndex !== null && (
        <PhotoGallery
          photos={photos}
          initialIndex={galleryIndex}
          onClose={() => setGalleryIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: CAROUSEL_ASPECT_RATIO },
  counter: {
    position: "absolute",
    right: spacing.gutter,
    bottom: spacing.md,
    pointerEvents: "none",
  },
});
