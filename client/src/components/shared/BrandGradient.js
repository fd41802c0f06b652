import { LinearGradient } from "expo-linear-gradient";
import { colors } from "../../theme/theme";

const GRADIENT_COLORS = [colors.primary, colors.primaryDark];

/** A view with the teal gradient, for white text. */
export function BrandGradient(viewProps) {
  return <LinearGradient colors={GRADIENT_COLORS} start={[0, 0]} end={[1, 1]} {...viewProps} />;
}
