import { StyleSheet, View } from "react-native";
import ClusteredMapView from "react-native-map-clustering";
import { UrlTile } from "react-native-maps";
import { ClusterBubble, getClusterLabel } from "./ClusterBubble";
import { CustomMarker } from "./CustomMarker";
import { enclosePoints, isColocated, padBounds, toCoordinate } from "./mapGeometry";
import { BASE_MAP_PROPS } from "./mapProps";
import { getPinVariant, PricePin } from "./PricePin";
import { useMapCamera } from "./useMapCamera";
import { useMapTiles } from "./useMapTiles";

const CLUSTER_RADIUS = 48;

/** @param {import("../../../context/DeviceContext").ListingsMapProps} props */
export function ListingsMap({
  focusBounds,
  pins,
  clusters,
  selectedPinId,
  viewedPinIds,
  onPinPress,
  onColocatedPress,
  onClusterZoom,
  onBoundsChange,
  onMapPress,
  onTileError,
}) {
  const { isSupported, tileUrl, markLoaded } = useMapTiles(onTileError);
  const { cameraProps, markTouched, moveToBounds } = useMapCamera(focusBounds, onBoundsChange);

  function handleTouchStart() {
    markTouched();
    // Google Maps withholds onMapLoaded while the map keeps moving.
    markLoaded();
  }

  function handleMapPress({ nativeEvent }) {
    if (nativeEvent.action !== "marker-press") {
      onMapPress();
    }
  }

  function openCluster({ bounds, listingCount }, onZoom) {
    if (isColocated(bounds)) {
      onColocatedPress({ bounds, listingCount });
      return;
    }
    const paddedBounds = padBounds(bounds);
    moveToBounds(paddedBounds);
    onZoom?.(paddedBounds);
  }

  function handlePinClusterPress(_cluster, features) {
    openCluster({ bounds: enclosePoints(features.map(toPoint)), listingCount: features.length });
  }

  // The map raises a tapped pin itself. Changing its zIndex would make Fabric reinsert the markers.
  function renderPin(pin) {
    const variant = getPinVariant(pin.id, selectedPinId, viewedPinIds);
    return (
      <CustomMarker
        key={pin.id}
        coordinate={toCoordinate(pin)}
        contentKey={`${pin.label} ${variant}`}
        accessibilityLabel={pin.label}
        onPress={() => onPinPress(pin.id)}
      >
        <PricePin label={pin.label} variant={variant} />
      </CustomMarker>
    );
  }

  // Without `cluster={false}`, the library would count a server cluster as one listing.
  function renderServerCluster(cluster) {
    return (
      <ClusterMarker
        key={`${cluster.lat} ${cluster.lng}`}
        cluster={false}
        coordinate={toCoordinate(cluster)}
        listingCount={cluster.listingCount}
        onPress={() => openCluster(cluster, onClusterZoom)}
      />
    );
  }

  if (!isSupported) {
    return null;
  }
  return (
    <View style={styles.map} onTouchStart={handleTouchStart}>
      <ClusteredMapView
        {...BASE_MAP_PROPS}
        {...cameraProps}
        style={styles.map}
        radius={CLUSTER_RADIUS}
        spiralEnabled={false}
        animationEnabled={false}
        preserveClusterPressBehavior
        renderCluster={renderPinCluster}
        onClusterPress={handlePinClusterPress}
        onPress={handleMapPress}
        onMapLoaded={markLoaded}
      >
        {pins.map(renderPin)}
        {clusters.map(renderServerCluster)}
        {tileUrl ? <UrlTile urlTemplate={tileUrl} shouldReplaceMapContent /> : null}
      </ClusteredMapView>
    </View>
  );
}

function renderPinCluster(feature) {
  return (
    <ClusterMarker
      key={feature.id}
      coordinate={toCoordinate(toPoint(feature))}
      listingCount={feature.properties.point_count}
      onPress={feature.onPress}
    />
  );
}

function ClusterMarker({ coordinate, listingCount, onPress }) {
  return (
    <CustomMarker
      coordinate={coordinate}
      contentKey={listingCount}
      accessibilityLabel={getClusterLabel(listingCount)}
      onPress={onPress}
    >
      <ClusterBubble listingCount={listingCount} />
    </CustomMarker>
  );
}

function toPoint({ geometry }) {
  const [lng, lat] = geometry.coordinates;
  return { lat, lng };
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
