import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useZoomGesture } from "../../hooks/useZoomGesture";
import { colors } from "../../theme/theme";
import { FullPhoto } from "./FullPhoto";

export function ZoomablePhoto({ photo, label, width, height, isZoomed, onZoomChange }) {
  const { gesture, zoomStyle } = useZoomGesture({ width, height, isZoomed, onZoomChange });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} tabIndex={0} style={[styles.page, { width, height }]}>
        <Animated.View style={[styles.content, zoomStyle]}>
          <FullPhoto
            photo={photo}
            label={label}
            contentFit="contain"
            allowDownscaling={false}
            style={styles.content}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { overflow: "hidden" },
  content: { flex: 1, backgroundColor: colors.transparent },
});
