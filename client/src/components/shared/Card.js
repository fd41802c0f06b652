import { StyleSheet, View } from "react-native";
import { colors, radius, shadows, spacing, tones } from "../../theme/theme";
import { Touchable } from "./Touchable";

/**
 * A white padded card whose children are 12 points apart. `tone` adds the status stripe. With
 * `onPress` the card is one control, so it must not contain other controls.
 */
export function Card({ tone, onPress, style, ...viewProps }) {
  const stripeStyle = tone && { borderLeftWidth: 4, borderLeftColor: tones[tone].stripe };
  const cardStyle = [styles.card, stripeStyle, style];

  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
