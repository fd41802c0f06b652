import { ActionMenu } from "../shared/ActionMenu";

/** The actions for the photo at `index`. */
export function PhotoMenu({ visible, index, photoUploads, onClose }) {
  const { uploads, moveUpload, removeUpload } = photoUploads;
  const key = uploads[index]?.key;
  const isFirst = index === 0;
  const isLast = index >= uploads.length - 1;

  const actions = [
    !isFirst && { label: "Make cover photo", icon: "star", onPress: () => moveUpload(key, 0) },
    !isFirst && {
      label: "Move earlier",
      icon: "arrow-up",
      onPress: () => moveUpload(key, index - 1),
    },
    !isLast && {
      label: "Move later",
      icon: "arrow-down",
      onPress: () => moveUpload(key, index + 1),
    },
    { label: "Remove photo", icon: "trash-2", destructive: true, onPress: () => removeUpload(key) },
  ];

  return (
    <ActionMenu
      visible={visible}
      onClose={onClose}
      title={isFirst ? "Cover photo" : `Photo ${index + 1}`}
      actions={actions.filter(Boolean)}
    />
  );
}
