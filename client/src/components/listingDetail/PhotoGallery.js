import { StatusBar } from "expo-status-bar";
import { useRef, useState } from "react";
import { Modal, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { IconButton } from "../shared/IconButton";
import { PhotoPager } from "./PhotoPager";
import { ThumbnailStrip } from "./ThumbnailStrip";
import { ZoomablePhoto } from "./ZoomablePhoto";

/** Full-screen photos with pinch and double-tap zoom. It is open while it is mounted. */
export function PhotoGallery({ photos, initialIndex = 0, onClose }) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef(null);
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const [zoomedIndex, setZoomedIndex] = useState(null);
  const [pageHeight, setPageHeight] = useState(0);

  function showPhoto(index) {
    setZoomedIndex(null);
    setVisibleIndex(index);
    pagerRef.current.scrollToIndex({ index, animated: false });
  }

  function renderPhoto(photo, index) {
    return (
      <ZoomablePhoto
        photo={photo}
        label={`Photo ${index + 1}`}
        width={width}
        height={pageHeight}
        isZoomed={index === zoomedIndex}
        onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? index : null)}
      />
    );
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photos"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.gallery, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <IconButton icon="x" label="Close photos" color={colors.textInverse} onPress={onClose} />
          <AppText variant="label" color={colors.textInverse}>
            {`${visibleIndex + 1} of ${photos.length}`}
          </AppText>
        </View>
        <PhotoPager
          ref={pagerRef}
          photos={photos}
          pageWidth={width}
          initialScrollIndex={initialIndex}
          scrollEnabled={zoomedIndex === null}
          renderPhoto={renderPhoto}
          onIndexChange={setVisibleIndex}
          onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
          style={styles.pager}
        />
        {photos.length > 1 && (
          <ThumbnailStrip photos={photos} selectedIndex={visibleIndex} onSelect={showPhoto} />
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, backgroundColor: colors.text },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: spacing.xs,
    paddingRight: spacing.gutter,
  },
  pager: { flex: 1 },
});
