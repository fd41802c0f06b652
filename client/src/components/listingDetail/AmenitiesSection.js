import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme";
import { AMENITY_OPTIONS } from "../../utils/listingLabels";
import { Chip } from "../shared/Chip";
import { ListingSection } from "./ListingSection";

export function AmenitiesSection({ amenities }) {
  const options = AMENITY_OPTIONS.filter(({ value }) => amenities.includes(value));
  if (options.length === 0) return null;

  return (
    <ListingSection title="Amenities">
      <View style={styles.chips}>
        {options.map(({ value, label, icon }) => (
          <Chip key={value} label={label} icon={icon} />
        ))}
      </View>
    </ListingSection>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
