import { useState } from "react";
import { StyleSheet } from "react-native";
import { useDevice } from "../../context/DeviceContext";
import { colors, sizes, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { Touchable } from "../shared/Touchable";

/** The selected option as a text button that opens the platform's picker. */
export function InlineSelect({ title, options, value, onChange }) {
  const { OptionPicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const { label } = options.find((option) => option.value === value);

  function confirmValue(nextValue) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={`${title}, ${label}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="label" color={colors.primary}>
          {label}
        </AppText>
        <Icon name="chevron-down" size={18} color={colors.primary} />
      </Touchable>
      {isOpen && (
        <OptionPicker
          title={title}
          options={options}
          value={value}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
});
