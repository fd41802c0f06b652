import { useDevice } from "../../context/DeviceContext";
import { useIsFavourite, useSetFavourite } from "../../hooks/useFavourites";
import { useRequireOnline } from "../../hooks/useRequireOnline";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { HeartButton } from "./HeartButton";

/** The heart that saves a listing. `variant` is floating (over a photo) or plain. */
export function SaveButton({ listingId, variant = "floating", style }) {
  const { playHaptic } = useDevice();
  const requireOnline = useRequireOnline();
  const requireSignIn = useRequireSignIn();
  const isFavourite = useIsFavourite(listingId);
  const setFavourite = useSetFavourite();

  function toggleFavourite() {
    playHaptic("selection");
    setFavourite({ listingId, isFavourite: !isFavourite });
  }

  return (
    <HeartButton
      isFilled={isFavourite}
      variant={variant}
      style={style}
      onPress={() => requireOnline(() => requireSignIn(toggleFavourite))}
    />
  );
}
