import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoSources } from "../../hooks/usePhotoSources";
import { LIMITS } from "../../services/api/constants";
import { spacing } from "../../theme/theme";
import { ActionMenu } from "../shared/ActionMenu";
import { Button } from "../shared/Button";
import { ButtonRow } from "../shared/ButtonRow";
import { Notice } from "../shared/Notice";
import { AddPhotoTile } from "./AddPhotoTile";
import { FailedPhotoTile } from "./FailedPhotoTile";
import { PhotoMenu } from "./PhotoMenu";
import { PhotoSourceNotice } from "./PhotoSourceNotice";
import { PhotoTile } from "./PhotoTile";

const CELL_PADDING = spacing.md / 2;

/** The grid in which photos are added, ordered and removed. See `usePhotoUploads`. */
export function PhotoEditor({ photoUploads }) {
  const { uploads, addFiles, retryUpload, removeUpload } = photoUploads;
  const remainingCount = LIMITS.ListingPhotoIds.maxItems - uploads.length;
  const sources = usePhotoSources(remainingCount, addFiles);
  const [isSourceMenuOpen, setIsSourceMenuOpen] = useState(false);
  // The selection outlives `isOpen`, so that the menu keeps its content while it closes.
  const [photoMenu, setPhotoMenu] = useState({ isOpen: false, index: 0 });
  const [libraryAction, ...otherActions] = sources.actions;

  if (uploads.length === 0) {
    return (
      <>
        <PhotoSourceNotice error={sources.error} />
        <AddPhotoTile isCover {...libraryAction} />
        <ButtonRow>
          {otherActions.map((action) => (
            <Button key={action.label} compact variant="secondary" {...action} />
          ))}
        </ButtonRow>
        <Notice icon="sun" message="A wide shot in daylight makes the best cover photo." />
      </>
    );
  }

  function renderTile(upload, index) {
    if (upload.error) {
      return (
        <FailedPhotoTile
          error={upload.error}
          index={index}
          onRetry={() => retryUpload(upload.key)}
          onRemove={() => removeUpload(upload.key)}
        />
      );
    }
    const openMenu = () => setPhotoMenu({ isOpen: true, index });
    return <PhotoTile upload={upload} index={index} onPress={openMenu} />;
  }

  return (
    <>
      <View style={styles.grid}>
        {uploads.map((upload, index) => (
          <View key={upload.key} style={[styles.cell, index === 0 && styles.coverCell]}>
            {renderTile(upload, index)}
          </View>
        ))}
        {remainingCount > 0 && (
          <View style={styles.cell}>
            <AddPhotoTile
              label="Add photos"
              icon="camera"
              onPress={() => setIsSourceMenuOpen(true)}
            />
          </View>
        )}
      </View>
      <PhotoSourceNotice error={sources.error} />
      <ActionMenu
        visible={isSourceMenuOpen}
        onClose={() => setIsSourceMenuOpen(false)}
        title="Add photos"
        actions={sources.actions}
      />
      <PhotoMenu
        visible={photoMenu.isOpen}
        index={photoMenu.index}
        photoUploads={photoUploads}
        onClose={() => setPhotoMenu({ ...photoMenu, isOpen: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { width: "50%", padding: CELL_PADDING },
  coverCell: { width: "100%" },
});
