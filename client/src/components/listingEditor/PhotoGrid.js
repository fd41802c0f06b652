import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme";
import { AddPhotoTile } from "./AddPhotoTile";
import { FailedPhotoTile } from "./FailedPhotoTile";
import { PhotoMenu } from "./PhotoMenu";
import { PhotoTile } from "./PhotoTile";

const CELL_PADDING = spacing.md / 2;

/** The cover at full width, then the other photos in two columns. */
export function PhotoGrid({ photoUploads, onAddPress }) {
  const { uploads, remainingCount, retryUpload, removeUpload } = photoUploads;
  // The index outlives `isOpen`, so that the menu keeps its content while it closes.
  const [menu, setMenu] = useState({ isOpen: false, index: 0 });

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
    const openMenu = () => setMenu({ isOpen: true, index });
    return <PhotoTile upload={upload} index={index} onPress={openMenu} />;
  }

  return (
    <View style={styles.grid}>
      {uploads.map((upload, index) => (
        <View key={upload.key} style={[styles.cell, index === 0 && styles.coverCell]}>
          {renderTile(upload, index)}
        </View>
      ))}
      {remainingCount > 0 && (
        <View style={styles.cell}>
          <AddPhotoTile label="Add photos" icon="camera" onPress={onAddPress} />
        </View>
      )}
      <PhotoMenu
        visible={menu.isOpen}
        index={menu.index}
        photoUploads={photoUploads}
        onClose={() => setMenu({ ...menu, isOpen: false })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  cell: { width: "50%", padding: CELL_PADDING },
  coverCell: { width: "100%" },
});
