import { Text } from "react-native";
import { colors, typography } from "../../theme/theme";

/** Themed text. `variant` is a key of `typography`; `color` is a value of `colors`. */
export function AppText({ variant = "body", color = colors.text, align, style, ...textProps }) {
  return <Text style={[typography[variant], { color, textAlign: align }, style]} {...textProps} />;
}
