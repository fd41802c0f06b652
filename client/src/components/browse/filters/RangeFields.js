import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../../theme/theme";
import { AppText } from "../../shared/AppText";
import { Field } from "../../shared/Field";
import { NumberField } from "../../shared/NumberField";

/** The minimum and maximum of one quantity, with one hint or error below both. */
export function RangeFields({
  quantityName,
  minimum,
  maximum,
  hint,
  error,
  onMinimumChange,
  onMaximumChange,
  ...fieldProps
}) {
  return (
    <Field hint={hint} error={error}>
      <View style={styles.row}>
        <NumberField
          accessibilityLabel={`Minimum ${quantityName}`}
          placeholder="No min"
          value={minimum}
          onChange={onMinimumChange}
          style={styles.field}
          {...fieldProps}
        />
        <AppText aria-hidden color={colors.textSecondary}>
          –
        </AppText>
        <NumberField
          accessibilityLabel={`Maximum ${quantityName}`}
          placeholder="No max"
          value={maximum}
          onChange={onMaximumChange}
          style={styles.field}
          {...fieldProps}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  field: { flex: 1 },
});
