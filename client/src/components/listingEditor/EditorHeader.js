import { StyleSheet, View } from "react-native";
import { STEPS } from "../../services/listingForm/formSteps";
import { colors, radius, spacing } from "../../theme/theme";
import { ScreenHeader } from "../shared/ScreenHeader";
import { TextButton } from "../shared/TextButton";

export function EditorHeader({ title, step, saveAction }) {
  const stepIndex = STEPS.indexOf(step);

  return (
    <ScreenHeader
      variant="close"
      title={title}
      action={saveAction && <TextButton {...saveAction} />}
    >
      <View style={styles.progress}>
        {STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", gap: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.divider },
  reachedSegment: { backgroundColor: colors.primary },
});
