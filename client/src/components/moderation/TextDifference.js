import { StyleSheet, Text } from "react-native";
import { colors } from "../../theme/theme";
import { compareTexts } from "../../utils/moderation/compareTexts";
import { AppText } from "../shared/AppText";

/** A text with its removed words struck through and its added words highlighted. */
export function TextDifference({ previousText, text }) {
  const { prefix, removed, added, suffix } = compareTexts(previousText, text);

  return (
    <AppText variant="bodySmall">
      {prefix}
      <Text style={styles.removed}>{removed}</Text>
      {removed && added ? " " : null}
      <Text style={styles.added}>{added}</Text>
      {suffix}
    </AppText>
  );
}

const styles = StyleSheet.create({
  removed: { color: colors.textSecondary, textDecorationLine: "line-through" },
  added: { fontWeight: "600", backgroundColor: colors.warningTint },
});
