import { StyleSheet, TextInput, View } from "react-native";
import {
  BAR_FONT_SCALE_LIMIT,
  colors,
  radius,
  sizes,
  spacing,
  typography,
} from "../../theme/theme";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

/** A filled search input with a clear button; `onChange` receives the text. */
export function SearchField({ value, onChange, placeholder, style, ...inputProps }) {
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" size={18} color={colors.placeholder} />
      <TextInput
        role="searchbox"
        accessibilityLabel={placeholder}
        maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconButton
          icon="x"
          label="Clear search"
          color={colors.textSecondary}
          onPress={() => onChange("")}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
});
