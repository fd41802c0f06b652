import { useState } from "react";
import { Pressable, StyleSheet } from "react-native";
import { ClusterBubble, getClusterLabel } from "../../src/services/device/maps/ClusterBubble";
import {
  enclosePoints,
  isColocated,
  padBounds,
  toRegion,
} from "../../src/services/device/maps/mapGeometry";
import { getPinVariant, PricePin } from "../../src/services/device/maps/PricePin";
import { DrawnMap } from "./DrawnMap";

const PIN_SPACING = { horizontal: 72, vertical: 48 };

/** @param {import("../../src/context/DeviceContext").ListingsMapProps} props */
export function ListingsMap(props) {
  // Remounting resets the region to the new focus.
  return <FocusedMap key={props.focusBounds.join()} {...props} />;
}

function FocusedMap({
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
  const [region, setRegion] = useState(() => toRegion(focusBounds));

  function openCluster({ bounds, listingCount }, onZoom) {
    if (isColocated(bounds)) {
      onColocatedPress({ bounds, listingCount });
      return;
    }
    setRegion(toRegion(padBounds(bounds)));
    onZoom(padBounds(bounds));
  }

  function renderCluster(cluster, project, onZoom) {
    return (
      <MapButton
        key={`${cluster.lat} ${cluster.lng}`}
        label={getClusterLabel(cluster.listingCount)}
        position={project(cluster)}
        onPress={() => openCluster(cluster, onZoom)}
      >
        <ClusterBubble listingCount={cluster.listingCount} />
      </MapButton>
    );
  }

  function renderPinGroup(group, project) {
    const [pin] = group;
    if (group.length > 1) {
      const cluster = { ...pin, listingCount: group.length, bounds: enclosePoints(group) };
      return renderCluster(cluster, project, onBoundsChange);
    }
    return (
      <MapButton
        key={pin.id}
        label={pin.label}
        position={project(pin)}
        onPress={() => onPinPress(pin.id)}
      >
        <PricePin label={pin.label} variant={getPinVariant(pin.id, selectedPinId, viewedPinIds)} />
      </MapButton>
    );
  }

  return (
    <DrawnMap
      region={region}
      onRegionChange={setRegion}
      onBoundsChange={onBoundsChange}
      onPress={() => onMapPress()}
      onTileError={onTileError}
    >
      {(project) => [
        ...groupOverlappingPins(pins, project).map((group) => renderPinGroup(group, project)),
        ...clusters.map((cluster) => renderCluster(cluster, project, onClusterZoom)),
      ]}
    </DrawnMap>
  );
}

function MapButton({ label, position, onPress, children }) {
  return (
    <Pressable role="button" aria-label={label} style={[styles.marker, position]} onPress={onPress}>
      {children}
    </Pressable>
  );
}

function groupOverlappingPins(pins, project) {
  const groups = [];
  for (const pin of pins) {
    const group = groups.find(([firstPin]) => isOverlapping(project(firstPin), project(pin)));
    if (group) {
      group.push(pin);
    } else {
      groups.push([pin]);
    }
  }
  return groups;
}

function isOverlapping(positionA, positionB) {
  return (
    Math.abs(positionA.left - positionB.left) < PIN_SPACING.horizontal &&
    Math.abs(positionA.top - positionB.top) < PIN_SPACING.vertical
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute", transform: "translate(-50%, -50%)" },
});
