import { useEffect, useState } from "react";
import { Marker } from "react-native-maps";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const SNAPSHOT_DELAY_MS = 500;

/**
 * A marker drawn by its children. Android shows them as a bitmap, which it redraws on every frame
 * while `tracksViewChanges` is on, so tracking runs only briefly after `contentKey` changes.
 */
export function CustomMarker({ contentKey, children, ...markerProps }) {
  const [drawnKey, setDrawnKey] = useState(null);

  useEffect(() => {
    const timer = setTimeout(() => setDrawnKey(contentKey), SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <Marker
      anchor={CENTER_ANCHOR}
      tracksViewChanges={drawnKey !== contentKey}
      accessibilityRole="button"
      stopPropagation
      {...markerProps}
    >
      {children}
    </Marker>
  );
}
