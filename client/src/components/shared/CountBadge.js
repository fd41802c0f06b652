import { StyleSheet, View } from "react-native";
import { BAR_FONT_SCALE_LIMIT, colors, radius } from "../../theme/theme";
import { AppText } from "./AppText";

const MAX_DISPLAYED_COUNT = 99;

/** An unread count, hidden at zero. The enclosing control's accessible name states the count. */
export function CountBadge({ count, color = colors.favourite, style }) {
  if (!count) return null;

  return (
    <View style={[styles.badge, { backgroundColor: color }, style]}>
      <AppText
        variant="captionStrong"
        color={colors.textInverse}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        numberOfLines={1}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 5,
    borderRadius: radius.full,
  },
});
