import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useShareListings } from "../../hooks/useShareListings";
import { BAR_FONT_SCALE_LIMIT, colors, spacing } from "../../theme/theme";
import { SaveButton } from "../saved/SaveButton";
import { AppText } from "../shared/AppText";
import { IconButton } from "../shared/IconButton";

export const TOP_BAR_HEIGHT = 56;

/** Back, Share and Save. They float over the photo, and sit on a white bar when `isOpaque`. */
export function DetailTopBar({ listing, isOpaque }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const shareListings = useShareListings();
  const variant = isOpaque ? "plain" : "floating";

  return (
    <View style={[styles.bar, { paddingTop: insets.top, height: insets.top + TOP_BAR_HEIGHT }]}>
      {/* Keeps the light status bar legible on a bright photo. */}
      <LinearGradient
        colors={[colors.backdrop, colors.transparent]}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      {isOpaque && (
        <Animated.View
          entering={FadeIn}
          exiting={FadeOut}
          style={[StyleSheet.absoluteFill, styles.background]}
        />
      )}
      <IconButton
        icon="arrow-left"
        label="Back"
        variant={variant}
        onPress={() => navigation.goBack()}
      />
      <AppText
        aria-hidden
        variant="subheading"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        style={styles.title}
      >
        {isOpaque ? listing.title : null}
      </AppText>
      {listing.status === "verified" && (
        <IconButton
          icon="share"
          label="Share"
          variant={variant}
          onPress={() => shareListings([listing])}
        />
      )}
      {listing.allowedActions.includes("save") && (
        <SaveButton listingId={listing.id} variant={variant} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: "box-none",
  },
  scrim: { opacity: 0.7, pointerEvents: "none" },
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  title: { flex: 1, pointerEvents: "none" },
});
