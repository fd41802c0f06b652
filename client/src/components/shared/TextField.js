import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, FONT_SCALE_LIMIT, sizes, spacing, typography } from "../../theme/theme";
import { AppText } from "./AppText";
import { Field } from "./Field";
import { InputFrame } from "./InputFrame";

/**
 * A labelled text input; `onChange` receives the text. `prefix` and `suffix` are short texts inside
 * the frame, `trailing` is an `IconButton`, and `showCounter` displays the length against
 * `maxLength`. Other props, `ref` included, go to the TextInput.
 */
export function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  onFocus,
  onBlur,
  prefix,
  suffix,
  trailing,
  showCounter = false,
  style,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const text = value ?? "";
  const counter = showCounter ? `${text.length} / ${inputProps.maxLength}` : undefined;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} counter={counter} hint={hint} error={error} style={style}>
      <InputFrame isFocused={isFocused} isInvalid={Boolean(error)}>
        {prefix ? <Affix text={prefix} /> : null}
        <TextInput
          accessibilityLabel={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={FONT_SCALE_LIMIT}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          value={text}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix ? <Affix text={suffix} /> : null}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </InputFrame>
    </Field>
  );
}

function Affix({ text }) {
  return (
    <AppText variant="bodySmall" color={colors.textSecondary}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: "top",
  },
  trailing: { marginRight: -spacing.md },
});
