import { useNavigation } from "@react-navigation/native";
import { colors } from "../../../theme/theme";
import { Card } from "../../shared/Card";
import { Icon } from "../../shared/Icon";
import { ListingRow } from "../../shared/ListingRow";

export function RequestedListingCard({ listing }) {
  const navigation = useNavigation();
  const isAvailable = listing.availability === "available";
  const openListing = () =>
    navigation.navigate("ListingDetail", { listingId: listing.id }, { pop: true });

  return (
    <Card onPress={isAvailable ? openListing : undefined}>
      <ListingRow
        listing={listing}
        subtitle={`${listing.address}\n${listing.city}`}
        trailing={isAvailable && <Icon name="chevron-right" color={colors.placeholder} />}
      />
    </Card>
  );
}
