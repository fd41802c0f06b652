import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useHasListingPhotos } from "../../hooks/useMyListings";
import { usePhotoSources } from "../../hooks/usePhotoSources";
import { spacing } from "../../theme/theme";
import { ActionMenu } from "../shared/ActionMenu";
import { Button } from "../shared/Button";
import { ButtonRow } from "../shared/ButtonRow";
import { Notice } from "../shared/Notice";
import { AddPhotoTile } from "./AddPhotoTile";
import { CopyPhotosSheet } from "./CopyPhotosSheet";
import { PhotoGrid } from "./PhotoGrid";
import { PhotoSourceNotice } from "./PhotoSourceNotice";

/** Adds, orders and removes photos. See `usePhotoUploads`. */
export function PhotoEditor({ photoUploads }) {
  const { uploads, remainingCount, addFiles } = photoUploads;
  const deviceSources = usePhotoSources(remainingCount, addFiles);
  const canCopyPhotos = useHasListingPhotos();
  const [isSourceMenuOpen, setIsSourceMenuOpen] = useState(false);
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);

  const copyAction = {
    label: "Copy from a listing",
    icon: "copy",
    onPress: () => setIsCopySheetOpen(true),
  };
  const actions = canCopyPhotos ? [...deviceSources.actions, copyAction] : deviceSources.actions;

  return (
    <>
      {uploads.length > 0 && (
        <PhotoGrid photoUploads={photoUploads} onAddPress={() => setIsSourceMenuOpen(true)} />
      )}
      <PhotoSourceNotice error={deviceSources.error} />
      {uploads.length === 0 && <PhotoSourceButtons actions={actions} />}
      <ActionMenu
        visible={isSourceMenuOpen}
        onClose={() => setIsSourceMenuOpen(false)}
        title="Add photos"
        actions={actions}
      />
      <CopyPhotosSheet
        visible={isCopySheetOpen}
        photoUploads={photoUploads}
        onClose={() => setIsCopySheetOpen(false)}
      />
    </>
  );
}

function PhotoSourceButtons({ actions: [libraryAction, ...otherActions] }) {
  return (
    <View style={styles.sources}>
      <AddPhotoTile isCover {...libraryAction} />
      <ButtonRow>
        {otherActions.map((action) => (
          <Button key={action.label} compact variant="secondary" {...action} />
        ))}
      </ButtonRow>
      <Notice icon="sun" message="A wide shot in daylight makes the best cover." />
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { gap: spacing.md },
});
