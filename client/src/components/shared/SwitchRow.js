import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { colors, radius, sizes, spacing } from "../../theme/theme";
import { AppText } from "./AppText";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;

/**
 * A labelled switch whose whole row is the target. With `icon` it is a `ListGroup` row; without,
 * an unpadded form row.
 */
export function SwitchRow({ label, hint, icon, value, onChange, disabled, style }) {
  const switchProps = {
    role: "switch",
    "aria-checked": Boolean(value),
    disabled,
    onPress: () => onChange(!value),
  };
  const track = <SwitchTrack isOn={Boolean(value)} />;

  if (icon) {
    return (
      <ListRow
        icon={icon}
        title={label}
        subtitle={hint}
        trailing={track}
        showChevron={false}
        style={style}
        {...switchProps}
      />
    );
  }
  return (
    <Touchable style={[styles.row, style]} {...switchProps}>
      <View style={styles.text}>
        <AppText variant="subheading">{label}</AppText>
        {hint ? (
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {hint}
          </AppText>
        ) : null}
      </View>
      {track}
    </Touchable>
  );
}

function SwitchTrack({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
  },
  text: { flex: 1 },
  track: { width: 50, padding: 3, borderRadius: radius.full, backgroundColor: colors.inputBorder },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.card },
});
