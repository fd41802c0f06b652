import { StyleSheet, View } from "react-native";
import { Badge } from "../shared/Badge";

/** "Verified", which every search result is, and "New today" where it applies. */
export function ListingBadges({ listing, isOverPhoto = false, style }) {
  return (
    <View style={[styles.badges, style]}>
      <Badge label="Verified" icon="check-circle" tone="success" />
      {listing.isNew && <Badge label="New today" tone={isOverPhoto ? "light" : "neutral"} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
