import { Pressable, StyleSheet } from "react-native";
import { opacity } from "../../theme/theme";

/** A Pressable with the button role and the app's pressed and disabled appearance. */
export function Touchable({ role = "button", disabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
