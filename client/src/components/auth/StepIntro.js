import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { IconCircle } from "../shared/IconCircle";

/** The icon, title and explanation (children) that open a single-purpose screen. */
export function StepIntro({ icon, tone, title, children }) {
  return (
    <View style={styles.intro}>
      <IconCircle icon={icon} tone={tone} size={56} />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
});
