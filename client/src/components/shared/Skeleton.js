import { View } from "react-native";
import { colors, radius } from "../../theme/theme";

/** One gray block of a loading layout. Compose blocks inside a `SkeletonGroup`. */
export function Skeleton({ width = "100%", height = 16, borderRadius = radius.small, style }) {
  return <View style={[{ width, height, borderRadius, backgroundColor: colors.divider }, style]} />;
}
