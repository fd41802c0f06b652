import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { ChipGroup } from "../shared/ChipGroup";
import { TextField } from "../shared/TextField";

/** A reason that is typed, or filled in from one of `presets` ({label, value}). */
export function ReasonField({ introduction, presets, value, onChange, ...fieldProps }) {
  return (
    <View style={styles.field}>
      <AppText variant="bodySmall" color={colors.textSecondary}>
        {introduction}
      </AppText>
      <ChipGroup
        accessibilityLabel="Common reasons"
        options={presets}
        value={value}
        onChange={onChange}
      />
      <TextField multiline showCounter value={value} onChange={onChange} {...fieldProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
});
