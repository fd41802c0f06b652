import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { resolveApiUrl } from "../../services/api/apiClient";
import { colors } from "../../theme/theme";
import { Icon } from "./Icon";

const FADE_IN_DURATION_MS = 200;

/**
 * A photo that fades in over a placeholder, which remains if `url` is absent or fails to load.
 * `url` is an API path or a local URI, and `style` sets the size. Decorative without `label`.
 */
export function ListingPhoto({ url, label = "", style, ...imageProps }) {
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image" size={22} color={colors.placeholder} />
      {url ? (
        <Image
          source={{ uri: resolveApiUrl(url) }}
          recyclingKey={url}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          contentFit="cover"
          transition={FADE_IN_DURATION_MS}
          style={StyleSheet.absoluteFill}
          {...imageProps}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.divider,
  },
});
