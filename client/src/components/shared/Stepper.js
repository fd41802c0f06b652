import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { BAR_FONT_SCALE_LIMIT, colors, sizes, spacing, typography } from "../../theme/theme";
import { AppText } from "./AppText";
import { Field } from "./Field";
import { IconButton } from "./IconButton";

/**
 * An integer between `minimum` and `maximum`, stepped or typed. With `emptyLabel`, stepping below
 * the minimum gives null.
 */
export function Stepper({
  label,
  hint,
  error,
  value,
  onChange,
  minimum = 0,
  maximum = Infinity,
  emptyLabel,
}) {
  const [draftText, setDraftText] = useState(null);
  const lowestValue = emptyLabel ? null : minimum;
  const currentValue = value ?? minimum - 1;

  function changeValue(nextValue) {
    onChange(nextValue < minimum ? lowestValue : Math.min(nextValue, maximum));
  }

  function stepValue(step) {
    setDraftText(null);
    changeValue(currentValue + step);
  }

  function changeText(text) {
    const digits = text.replace(/\D/g, "");
    setDraftText(Number(digits) > maximum ? String(maximum) : digits);
    changeValue(Number(digits));
  }

  return (
    <Field hint={hint} error={error}>
      <View style={styles.row}>
        <AppText variant="subheading" style={styles.label}>
          {label}
        </AppText>
        <IconButton
          variant="round"
          icon="minus"
          label={`Decrease ${label}`}
          disabled={value === lowestValue || currentValue < minimum}
          onPress={() => stepValue(-1)}
        />
        <TextInput
          accessibilityLabel={label}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
          placeholder={emptyLabel ?? "–"}
          placeholderTextColor={colors.placeholder}
          value={draftText ?? String(value ?? "")}
          onChangeText={changeText}
          onBlur={() => setDraftText(null)}
          style={styles.input}
        />
        <IconButton
          variant="round"
          icon="plus"
          label={`Increase ${label}`}
          disabled={currentValue >= maximum}
          onPress={() => stepValue(1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  label: { flex: 1, marginRight: spacing.sm },
  input: {
    width: 56,
    height: sizes.touchTarget,
    padding: 0,
    textAlign: "center",
    color: colors.text,
    fontSize: typography.subheading.fontSize,
    fontWeight: typography.subheading.fontWeight,
  },
});
