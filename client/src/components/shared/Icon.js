import Feather from "@expo/vector-icons/Feather";
import { colors } from "../../theme/theme";

/** A decorative Feather icon. The enclosing control carries the accessible name. */
export function Icon({ name, size = 20, color = colors.text, style }) {
  return <Feather name={name} size={size} color={color} style={style} aria-hidden />;
}
