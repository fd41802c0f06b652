import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../context/DeviceContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { colors, radius } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Notice } from "../shared/Notice";
import { ListingSection } from "./ListingSection";

export function LocationSection({ listing }) {
  const { address, city, postalCode, lat, lng } = listing;
  const isOnline = useIsOnline();
  if (!Number.isFinite(lat)) return null;

  return (
    <ListingSection title="Location">
      <View accessible>
        <AppText selectable>{address}</AppText>
        <AppText variant="bodySmall" color={colors.textSecondary}>
          {city} {postalCode}
        </AppText>
      </View>
      {/* The key gives the tiles another attempt after a reconnect. */}
      <SmallMap key={isOnline} point={{ lat, lng }} />
    </ListingSection>
  );
}

function SmallMap({ point }) {
  const { PinMap } = useDevice();
  const [hasTileError, setHasTileError] = useState(false);

  if (hasTileError) return <Notice icon="map" message="The map isn't available right now." />;
  return (
    <View style={styles.map}>
      <PinMap point={point} onTileError={() => setHasTileError(true)} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 180,
    borderRadius: radius.card,
    overflow: "hidden",
    backgroundColor: colors.muted,
  },
});
