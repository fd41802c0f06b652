import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../context/DeviceContext";
import { useFormatters } from "../../context/FormattersContext";
import { useDeviceLocation } from "../../hooks/useDeviceLocation";
import { LIMITS } from "../../services/api/constants";
import { colors, radius, spacing } from "../../theme/theme";
import { calculateDistanceKm } from "../../utils/geo";
import { Button } from "../shared/Button";
import { Field } from "../shared/Field";
import { Notice } from "../shared/Notice";

const WARNING_DISTANCE_KM = LIMITS.ListingInput.lat.warningDistanceKm;

/** A movable pin at `point`. `place` is the postal code's place, when it is known. */
export function PinField({ point, place, onChange }) {
  const { PinMap } = useDevice();
  const { formatDistance } = useFormatters();
  const location = useDeviceLocation(onChange);
  const [hasMap, setHasMap] = useState(true);
  const distanceKm = place ? calculateDistanceKm(place, point) : null;

  function describePin() {
    if (!place) return "The pin stays where it is.";
    const area = `${place.postalCode}, ${place.city}`;
    if (distanceKm === 0) return `The pin is at the center of ${area}.`;
    return `The pin is ${formatDistance(distanceKm)} from the center of ${area}.`;
  }

  return (
    <View style={styles.section}>
      <Field label="Map pin" hint={hasMap && "Drag the pin, or tap the map, to mark the building."}>
        {hasMap ? (
          <View style={styles.map}>
            <PinMap
              point={{ lat: point.lat, lng: point.lng }}
              onPointChange={onChange}
              onTileError={() => setHasMap(false)}
            />
          </View>
        ) : (
          <Notice icon="map" title="The map isn't available" message={describePin()} />
        )}
      </Field>
      {distanceKm > WARNING_DISTANCE_KM && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          title="Is the pin in the right place?"
          message={describePin()}
        />
      )}
      {location.isAvailable && (
        <Button
          compact
          variant="secondary"
          icon="navigation"
          label="Use my current location"
          busy={location.isLocating}
          onPress={location.locateDevice}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  map: {
    height: 220,
    overflow: "hidden",
    borderRadius: radius.card,
    backgroundColor: colors.muted,
  },
});
