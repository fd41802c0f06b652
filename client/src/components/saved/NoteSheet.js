import { useUpdateFavouriteNote } from "../../hooks/useFavourites";
import { LIMITS } from "../../services/api/constants";
import { TextEntrySheet } from "../shared/TextEntrySheet";

export function NoteSheet({ visible, favourite, onClose }) {
  const mutation = useUpdateFavouriteNote();
  const listingId = favourite.listing.id;

  return (
    <TextEntrySheet
      visible={visible}
      onClose={onClose}
      title="Private note"
      label="Your note"
      hint={`Only you can see your note on “${favourite.listing.title}”.`}
      placeholder="What you liked, what to ask"
      multiline
      showCounter
      maxLength={LIMITS.FavouriteUpdate.note.maxLength}
      subjectKey={listingId}
      initialText={favourite.note ?? ""}
      submitLabel="Save note"
      mutation={mutation}
      onSubmit={(note) => mutation.mutate({ listingId, note }, { onSuccess: onClose })}
    />
  );
}
