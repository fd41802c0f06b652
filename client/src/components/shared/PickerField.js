import { Keyboard, StyleSheet } from "react-native";
import { colors, sizes, spacing } from "../../theme/theme";
import { AppText } from "./AppText";
import { Field } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { InputFrame } from "./InputFrame";
import { Touchable } from "./Touchable";

/** A field that displays `text` and opens a picker. With `onClear`, a set value can be removed. */
export function PickerField({
  label,
  accessibilityLabel = label,
  hint,
  error,
  text,
  placeholder,
  icon,
  onPress,
  onClear,
  style,
}) {
  const isClearable = Boolean(onClear && text);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <InputFrame isInvalid={Boolean(error)}>
        <Touchable
          accessibilityLabel={`${accessibilityLabel}, ${text ?? placeholder}`}
          onPress={handlePress}
          style={styles.button}
        >
          <AppText color={text ? colors.text : colors.placeholder} style={styles.text}>
            {text ?? placeholder}
          </AppText>
          {!isClearable && <Icon name={icon} size={18} color={colors.textSecondary} />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="x"
            label={`Clear ${accessibilityLabel}`}
            color={colors.textSecondary}
            onPress={onClear}
            style={styles.clearButton}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  clearButton: { marginRight: -spacing.md },
});
