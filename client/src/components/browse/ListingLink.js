import { useNavigation } from "@react-navigation/native";
import { Touchable } from "../shared/Touchable";

/** Opens the detail screen with the card's data, then calls `onOpen` with the listing's id. */
export function ListingLink({ listing, onOpen, style, children }) {
  const navigation = useNavigation();

  function openListing() {
    navigation.navigate("ListingDetail", { listingId: listing.id, card: listing });
    onOpen?.(listing.id);
  }

  return (
    <Touchable onPress={openListing} style={style}>
      {children}
    </Touchable>
  );
}
