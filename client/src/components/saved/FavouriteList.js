import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useFavourites } from "../../hooks/useFavourites";
import { CompareFooter } from "../compare/CompareFooter";
import { EmptyState } from "../shared/EmptyState";
import { OfflineBanner } from "../shared/OfflineBanner";
import { PaginatedList } from "../shared/PaginatedList";
import { FavouriteCard } from "./FavouriteCard";
import { NoteSheet } from "./NoteSheet";

const getListingId = (favourite) => favourite.listing.id;

export function FavouriteList() {
  const navigation = useNavigation();
  const query = useFavourites();
  // The favourite outlives `isVisible`, so that the sheet keeps its content while it closes.
  const [noteEditor, setNoteEditor] = useState(null);

  const editNote = useCallback((favourite) => setNoteEditor({ favourite, isVisible: true }), []);
  const renderItem = useCallback(
    ({ item }) => <FavouriteCard favourite={item} onEditNote={editNote} />,
    [editNote],
  );

  return (
    <>
      {query.data && <OfflineBanner />}
      <PaginatedList
        query={query}
        keyExtractor={getListingId}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="heart"
            title="Nothing saved yet"
            message="Tap the heart on a space to keep it here, add a note and compare it with others."
            actionLabel="Browse spaces"
            onAction={() => navigation.navigate("Browse")}
          />
        }
      />
      <CompareFooter favouritesQuery={query} />
      {noteEditor && (
        <NoteSheet
          visible={noteEditor.isVisible}
          favourite={noteEditor.favourite}
          onClose={() => setNoteEditor({ ...noteEditor, isVisible: false })}
        />
      )}
    </>
  );
}
