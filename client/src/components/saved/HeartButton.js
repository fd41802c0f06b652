import { Image, StyleSheet } from "react-native";
import { colors, radius, shadows, sizes } from "../../theme/theme";
import { Icon } from "../shared/Icon";
import { Touchable } from "../shared/Touchable";

// Feather has only outlines.
const FILLED_HEART = require("../../../assets/heart.png");
const HEART_SIZE = 20;

/** `variant` is floating (over a photo) or plain. */
export function HeartButton({ isFilled, variant, onPress, style }) {
  return (
    <Touchable
      accessibilityLabel={isFilled ? "Remove from Saved" : "Save"}
      onPress={onPress}
      style={[styles.button, variant === "floating" && styles.floating, style]}
    >
      {isFilled ? (
        <Image
          aria-hidden
          source={FILLED_HEART}
          tintColor={colors.favourite}
          fadeDuration={0}
          style={styles.heart}
        />
      ) : (
        <Icon name="heart" size={HEART_SIZE} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  floating: { borderRadius: radius.full, backgroundColor: colors.card, ...shadows.floating },
  heart: { width: HEART_SIZE, height: HEART_SIZE },
});
