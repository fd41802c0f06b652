import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { LIMITS } from "../../services/api/constants";
import { BAR_FONT_SCALE_LIMIT, colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Field } from "../shared/Field";
import { FormField } from "../shared/FormField";
import { InputFrame } from "../shared/InputFrame";
import { CODE_RULES } from "./fieldRules";

const CODE_LENGTH = LIMITS.OneTimeCode.maxLength;
const LIFETIME_HINT = `A code works for ${LIMITS.OneTimeCode.lifetimeMinutes} minutes.`;

/** A form's one-time code. `onComplete` is called when its last digit is typed or pasted. */
export function CodeField(fieldProps) {
  return <FormField name="code" rules={CODE_RULES} component={CodeInput} {...fieldProps} />;
}

// One invisible input covers the digit boxes, so paste, autofill and screen readers work as usual.
function CodeInput({ ref, value, error, onChange, onComplete }) {
  const [isFocused, setIsFocused] = useState(false);
  const caretIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChangeText(text) {
    const code = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === CODE_LENGTH) onComplete();
  }

  return (
    <Field label="Code" hint={LIFETIME_HINT} error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <InputFrame
              key={index}
              isFocused={isFocused && index === caretIndex}
              isInvalid={Boolean(error)}
              style={styles.box}
            >
              <AppText variant="title" maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}>
                {value[index]}
              </AppText>
            </InputFrame>
          ))}
        </View>
        <TextInput
          ref={ref}
          accessibilityLabel="Code"
          accessibilityHint={error ?? LIFETIME_HINT}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: "row", gap: spacing.sm },
  box: { flex: 1, minHeight: 56, justifyContent: "center", paddingHorizontal: 0 },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02, color: colors.transparent },
});
