import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme";
import { Chip } from "./Chip";
import { Field } from "./Field";

/**
 * Wrapping chips for `options` ({value, label, icon?}). `value` is one option value, or an array
 * of them when `multiple`.
 */
export function ChipGroup({
  label,
  hint,
  error,
  options,
  value,
  onChange,
  multiple = false,
  accessibilityLabel = label,
}) {
  const isSelected = (option) => (multiple ? value.includes(option.value) : value === option.value);

  function selectOption(option) {
    if (!multiple) onChange(option.value);
    else if (isSelected(option)) onChange(value.filter((entry) => entry !== option.value));
    else onChange([...value, option.value]);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View
        role={multiple ? "group" : "radiogroup"}
        aria-label={accessibilityLabel}
        style={styles.chips}
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role={multiple ? "checkbox" : "radio"}
            label={option.label}
            icon={option.icon && isSelected(option) ? "check" : option.icon}
            selected={isSelected(option)}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: 2 },
});
