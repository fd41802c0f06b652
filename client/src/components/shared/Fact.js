import { View } from "react-native";
import { colors } from "../../theme/theme";
import { AppText } from "./AppText";

/** A caption above a bold value, read as one element by screen readers. */
export function Fact({ label, value, style }) {
  return (
    <View accessible style={style}>
      <AppText variant="caption" color={colors.textSecondary}>
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}
