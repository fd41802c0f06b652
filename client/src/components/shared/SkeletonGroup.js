import { useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const PULSE_OPACITY = 0.55;
const PULSE_DURATION_MS = 800;

/** Pulses its `Skeleton` children, and is one "Loading" element to screen readers. */
export function SkeletonGroup({ style, children }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel="Loading"
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}
