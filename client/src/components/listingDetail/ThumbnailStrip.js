import { useEffect, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { colors, radius, sizes, spacing } from "../../theme/theme";
import { ListingPhoto } from "../shared/ListingPhoto";
import { Touchable } from "../shared/Touchable";

const THUMBNAIL_STRIDE = sizes.thumbnail + spacing.sm;
const LEADING_THUMBNAIL_COUNT = 2;

/** The gallery's row of thumbnails, which scrolls to keep the selected one visible. */
export function ThumbnailStrip({ photos, selectedIndex, onSelect }) {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    const x = Math.max(selectedIndex - LEADING_THUMBNAIL_COUNT, 0) * THUMBNAIL_STRIDE;
    scrollViewRef.current.scrollTo({ x });
  }, [selectedIndex]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo.url}
          accessibilityLabel={`Show photo ${index + 1}`}
          onPress={() => onSelect(index)}
          style={[styles.frame, index === selectedIndex && styles.selected]}
        >
          <ListingPhoto url={photo.thumbnailUrl} style={styles.thumbnail} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.sm, padding: spacing.gutter },
  frame: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.textInverse },
  thumbnail: { flex: 1, borderRadius: radius.small },
});
