import { ActivityIndicator, StyleSheet, View } from "react-native";
import { BAR_FONT_SCALE_LIMIT, colors, radius, sizes, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { IconButton } from "../shared/IconButton";
import { Touchable } from "../shared/Touchable";

export const SEARCH_PLACEHOLDER = "Place, ZIP code or keyword";

/** Shows the active keyword and opens the search sheet, where typing cannot re-render the list. */
export function SearchBox({ keyword, nearMe, onPress, onClearKeyword }) {
  const text = keyword ?? SEARCH_PLACEHOLDER;

  return (
    <View style={styles.box}>
      <Touchable accessibilityLabel={`Search, ${text}`} onPress={onPress} style={styles.button}>
        <Icon name="search" size={18} color={colors.placeholder} />
        <AppText
          color={keyword ? colors.text : colors.placeholder}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          style={styles.text}
        >
          {text}
        </AppText>
      </Touchable>
      {keyword ? (
        <IconButton
          icon="x"
          label="Clear keyword"
          color={colors.textSecondary}
          onPress={onClearKeyword}
        />
      ) : null}
      {nearMe.isAvailable && <NearMeButton nearMe={nearMe} />}
    </View>
  );
}

function NearMeButton({ nearMe }) {
  if (nearMe.isLocating) {
    return (
      <ActivityIndicator
        accessibilityLabel="Finding your location"
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton
      icon="navigation"
      iconSize={18}
      label="Near me"
      color={colors.primary}
      onPress={nearMe.locateDevice}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
  spinner: { width: sizes.touchTarget },
});
