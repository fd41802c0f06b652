import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

// Keeps the edges of the scaled view outside its frame.
function clampOffset(offset, frameSize, scale) {
  "worklet";
  const maxOffset = (frameSize * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/**
 * Pinch, double-tap and pan for a view of the given size. Panning is active only while `isZoomed`,
 * so that a swipe otherwise reaches the enclosing pager. Clearing `isZoomed` zooms out.
 */
export function useZoomGesture({ width, height, isZoomed, onZoomChange }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const ratio = nextScale / scale.get();
      // The point between the fingers stays where it is.
      offsetX.set(offsetX.get() * ratio + (width / 2 - focalX) * (ratio - 1));
      offsetY.set(offsetY.get() * ratio + (height / 2 - focalY) * (ratio - 1));
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      if (!isZoomed) {
        scale.set(withTiming(DOUBLE_TAP_SCALE));
        offsetX.set(withTiming((width / 2 - x) * (DOUBLE_TAP_SCALE - 1)));
        offsetY.set(withTiming((height / 2 - y) * (DOUBLE_TAP_SCALE - 1)));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
