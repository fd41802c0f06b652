import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import MapView, { Marker, UrlTile } from "react-native-maps";
import { colors } from "../../../theme/theme";
import { isDeepEqual } from "../../../utils/isDeepEqual";
import { toCoordinate, toRegion } from "./mapGeometry";
import { BASE_MAP_PROPS } from "./mapProps";
import { useMapTiles } from "./useMapTiles";

/** @param {import("../../../context/DeviceContext").PinMapProps} props */
export function PinMap({ point, onPointChange, onTileError }) {
  const { lat, lng } = point;
  const { isSupported, tileUrl, markLoaded } = useMapTiles(onTileError);
  const [initialRegion] = useState(() => toRegion([lng, lat, lng, lat]));
  const mapRef = useRef(null);
  const centerRef = useRef(toCoordinate(point));
  const isEditable = Boolean(onPointChange);

  useEffect(() => {
    const center = toCoordinate({ lat, lng });
    // At mount, iOS has not applied `initialRegion` yet, so a move would keep the default zoom.
    if (isDeepEqual(center, centerRef.current)) return;
    centerRef.current = center;
    mapRef.current?.animateCamera({ center });
  }, [lat, lng]);

  function movePin({ nativeEvent: { coordinate, action } }) {
    if (action !== "marker-press") {
      onPointChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });
    }
  }

  if (!isSupported) {
    return null;
  }
  return (
    <View style={[styles.map, !isEditable && styles.readOnly]} onTouchStart={markLoaded}>
      <MapView
        {...BASE_MAP_PROPS}
        ref={mapRef}
        style={styles.map}
        initialRegion={initialRegion}
        scrollEnabled={isEditable}
        zoomEnabled={isEditable}
        onPress={movePin}
        onMapLoaded={markLoaded}
      >
        {tileUrl ? <UrlTile urlTemplate={tileUrl} shouldReplaceMapContent /> : null}
        <Marker
          coordinate={toCoordinate(point)}
          pinColor={colors.primary}
          accessibilityLabel="Location of the space"
          draggable={isEditable}
          onDragEnd={movePin}
        />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  // Lets a drag that starts on the map scroll the screen around it.
  readOnly: { pointerEvents: "none" },
});
