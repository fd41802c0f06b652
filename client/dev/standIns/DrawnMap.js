import { useEffect, useEffectEvent, useRef, useState } from "react";
import { View } from "react-native";
import { toBounds } from "../../src/services/device/maps/mapGeometry";
import { StreetPattern } from "./StreetPattern";

const WHEEL_ZOOM_FACTOR = 1.2;

/**
 * A controlled map that pans by drag and zooms by wheel. `children` receives `project`, which
 * converts a point to its `{left, top}` position.
 */
export function DrawnMap({
  region,
  onRegionChange,
  onBoundsChange,
  onPress,
  onTileError,
  children,
}) {
  const [size, setSize] = useState(null);
  const [patternOffset, setPatternOffset] = useState({ offsetX: 0, offsetY: 0 });
  const wasDraggedRef = useRef(false);
  const viewport = size && createViewport(region, size);
  useOfflineError(onTileError);

  function handlePointerMove({ buttons, movementX, movementY }) {
    if (buttons !== 1) {
      return;
    }
    wasDraggedRef.current = true;
    const center = viewport.unproject(size.width / 2 - movementX, size.height / 2 - movementY);
    onRegionChange({ ...region, latitude: center.lat, longitude: center.lng });
    setPatternOffset(({ offsetX, offsetY }) => ({
      offsetX: offsetX + movementX,
      offsetY: offsetY + movementY,
    }));
  }

  function handlePointerUp({ clientX, clientY, currentTarget }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    if (wasDraggedRef.current) {
      onBoundsChange?.(viewport.bounds);
    } else {
      onPress?.(viewport.unproject(clientX - left, clientY - top));
    }
    wasDraggedRef.current = false;
  }

  function handleWheel({ deltaY }) {
    const factor = WHEEL_ZOOM_FACTOR ** Math.sign(deltaY);
    const zoomedRegion = {
      ...region,
      latitudeDelta: region.latitudeDelta * factor,
      longitudeDelta: region.longitudeDelta * factor,
    };
    onRegionChange(zoomedRegion);
    onBoundsChange?.(createViewport(zoomedRegion, size).bounds);
  }

  return (
    <View style={styles.map} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <div
        data-testid="map"
        style={{ ...styles.surface, pointerEvents: onRegionChange ? "auto" : "none" }}
        onPointerMove={handlePointerMove}
        onPointerUp={handlePointerUp}
        onWheel={handleWheel}
      >
        <StreetPattern {...patternOffset} />
      </div>
      {size?.width > 0 && children(viewport.project)}
    </View>
  );
}

function useOfflineError(onTileError) {
  const checkConnection = useEffectEvent(() => navigator.onLine || onTileError());
  useEffect(() => {
    const handleConnectionChange = () => checkConnection();
    handleConnectionChange();
    window.addEventListener("offline", handleConnectionChange);
    return () => window.removeEventListener("offline", handleConnectionChange);
  }, []);
}

function createViewport({ latitude, longitude, latitudeDelta, longitudeDelta }, { width, height }) {
  const lngToLatRatio = Math.cos((latitude * Math.PI) / 180);
  const pxPerLat = Math.min(height / latitudeDelta, width / longitudeDelta / lngToLatRatio);
  const pxPerLng = pxPerLat * lngToLatRatio;
  return {
    bounds: toBounds({
      latitude,
      longitude,
      latitudeDelta: height / pxPerLat,
      longitudeDelta: width / pxPerLng,
    }),
    project: ({ lat, lng }) => ({
      left: width / 2 + (lng - longitude) * pxPerLng,
      top: height / 2 - (lat - latitude) * pxPerLat,
    }),
    unproject: (left, top) => ({
      lat: latitude - (top - height / 2) / pxPerLat,
      lng: longitude + (left - width / 2) / pxPerLng,
    }),
  };
}

const styles = {
  map: { flex: 1, overflow: "hidden" },
  surface: { position: "absolute", inset: 0, touchAction: "none", cursor: "grab" },
};
