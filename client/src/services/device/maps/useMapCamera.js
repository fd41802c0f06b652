import { useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { isDeepEqual } from "../../../utils/isDeepEqual";
import { toBounds, toRegion } from "./mapGeometry";

const MOVE_DURATION_MS = 500;

/**
 * Keeps a map on `focusBounds`, and passes the bounds of each move by the user to `onBoundsChange`.
 * `cameraProps` go to the map.
 */
export function useMapCamera(focusBounds, onBoundsChange) {
  const [initialRegion] = useState(() => toRegion(focusBounds));
  const durationMs = useReducedMotion() ? 0 : MOVE_DURATION_MS;
  const mapRef = useRef(null);
  const visibleBoundsRef = useRef(focusBounds);
  // Null once the user has touched the map. Apple Maps does not report what caused a move.
  const focusRegionRef = useRef(initialRegion);

  const [west, south, east, north] = focusBounds;
  useEffect(() => {
    const bounds = [west, south, east, north];
    // On iOS, a move to the visible region can suppress the event of the user's next move.
    if (isDeepEqual(bounds, visibleBoundsRef.current)) return;
    visibleBoundsRef.current = bounds;
    focusRegionRef.current = toRegion(bounds);
    mapRef.current?.animateToRegion(focusRegionRef.current, durationMs);
  }, [west, south, east, north, durationMs]);

  // Android drops a move that was requested before the map was ready, or while it was covered.
  function restoreFocus() {
    const region = focusRegionRef.current;
    if (region && region !== initialRegion) mapRef.current.animateToRegion(region, 0);
  }

  function reportUserMove(region, details) {
    if (focusRegionRef.current && !details?.isGesture) return;
    focusRegionRef.current = null;
    visibleBoundsRef.current = toBounds(region);
    onBoundsChange(visibleBoundsRef.current);
  }

  function markTouched() {
    focusRegionRef.current = null;
  }

  function moveToBounds(bounds) {
    mapRef.current.animateToRegion(toRegion(bounds), durationMs);
  }

  const cameraProps = {
    ref: mapRef,
    initialRegion,
    onMapReady: restoreFocus,
    onRegionChangeComplete: reportUserMove,
  };
  return { cameraProps, markTouched, moveToBounds };
}
