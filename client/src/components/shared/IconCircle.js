import { StyleSheet, View } from "react-native";
import { radius, tones } from "../../theme/theme";
import { Icon } from "./Icon";

const ICON_SIZE_RATIO = 0.44;

/** A decorative icon on a tinted circle. `tone` is a key of `tones`. */
export function IconCircle({ icon, tone = "primary", size = 40 }) {
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
});
