import { useConfirm } from "../../context/ConfirmContext";
import { useDevice } from "../../context/DeviceContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useIsFavourite, useNoteCheck, useSetFavourite } from "../../hooks/useFavourites";
import { useRequireOnline } from "../../hooks/useRequireOnline";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { HeartButton } from "./HeartButton";

const NOTE_DELETION_DIALOG = {
  title: "Remove from Saved?",
  message: "Any note you wrote on this space will be deleted too.",
  confirmLabel: "Remove",
  destructive: true,
};

/**
 * The heart that saves a listing. `variant` is floating (over a photo) or plain. `offersUndo` is
 * for lists in which a removed listing disappears.
 */
export function SaveButton({ listingId, variant = "floating", offersUndo = false, style }) {
  const { playHaptic } = useDevice();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const requireOnline = useRequireOnline();
  const requireSignIn = useRequireSignIn();
  const isFavourite = useIsFavourite(listingId);
  const setFavourite = useSetFavourite();
  const mayHaveNote = useNoteCheck();

  function saveListing() {
    playHaptic("selection");
    setFavourite({ listingId, isFavourite: true });
  }

  async function removeListing() {
    const needsConfirmation = mayHaveNote(listingId);
    if (needsConfirmation && !(await confirm(NOTE_DELETION_DIALOG))) return;
    playHaptic("selection");
    setFavourite({ listingId, isFavourite: false });
    if (offersUndo && !needsConfirmation) {
      showSnackbar("Removed from Saved.", { actionLabel: "Undo", onAction: saveListing });
    }
  }

  return (
    <HeartButton
      isFilled={isFavourite}
      variant={variant}
      style={style}
      onPress={() => requireOnline(() => requireSignIn(isFavourite ? removeListing : saveListing))}
    />
  );
}
