import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BAR_FONT_SCALE_LIMIT, colors, sizes, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { Touchable } from "../shared/Touchable";

/** The brand bar: wordmark, the city picker's button, and the search box as its child. */
export function BrowseHeader({ areaLabel, onAreaPress, children }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.brandRow}>
        <AppText
          role="heading"
          variant="title"
          color={colors.wordmark}
          allowFontScaling={false}
          style={styles.wordmark}
        >
          Floorlark
        </AppText>
        <Touchable
          accessibilityLabel={`Change city, ${areaLabel}`}
          onPress={onAreaPress}
          style={styles.areaButton}
        >
          <Icon name="map-pin" size={16} color={colors.wordmark} />
          <AppText
            variant="subheading"
            color={colors.textInverse}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            style={styles.areaLabel}
          >
            {areaLabel}
          </AppText>
          <Icon name="chevron-down" size={18} color={colors.textInverse} />
        </Touchable>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    backgroundColor: colors.brandBar,
  },
  brandRow: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.lg,
  },
  wordmark: { flexShrink: 0, fontWeight: "800", letterSpacing: -0.6 },
  areaButton: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  areaLabel: { flexShrink: 1 },
});
