import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { colors, radius, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { ListingPhoto } from "../shared/ListingPhoto";
import { Touchable } from "../shared/Touchable";

export function ColumnHeading({ listing }) {
  const navigation = useNavigation();

  return (
    <Touchable
      accessibilityLabel={listing.title}
      onPress={() => navigation.navigate("ListingDetail", { listingId: listing.id })}
    >
      <ListingPhoto url={listing.photos[0]?.thumbnailUrl} style={styles.photo} />
      <AppText variant="label" numberOfLines={3}>
        {listing.title}
      </AppText>
      <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
        {listing.district}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, marginBottom: spacing.sm, borderRadius: radius.control },
});
