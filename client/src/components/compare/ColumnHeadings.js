import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { colors, radius, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { ListingPhoto } from "../shared/ListingPhoto";
import { Touchable } from "../shared/Touchable";
import { Columns } from "./Columns";

export function ColumnPhotos({ listings }) {
  return (
    <Columns>
      {listings.map(({ id, title, photos }) => (
        <DetailLink key={id} listingId={id} accessibilityLabel={`Photo of ${title}`}>
          <ListingPhoto url={photos[0]?.thumbnailUrl} style={styles.photo} />
        </DetailLink>
      ))}
    </Columns>
  );
}

/** A row of its own, so that it can stay visible while the photos scroll away. */
export function ColumnTitles({ listings }) {
  return (
    <Columns style={styles.titles}>
      {listings.map(({ id, title, district }) => (
        <DetailLink key={id} listingId={id} style={styles.title}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
            {district}
          </AppText>
        </DetailLink>
      ))}
    </Columns>
  );
}

function DetailLink({ listingId, ...touchableProps }) {
  const navigation = useNavigation();
  const openListing = () => navigation.navigate("ListingDetail", { listingId });

  return <Touchable onPress={openListing} {...touchableProps} />;
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 3 / 2, borderRadius: radius.control },
  titles: { borderBottomWidth: 1, borderBottomColor: colors.divider, backgroundColor: colors.card },
  title: { paddingVertical: spacing.sm },
});
