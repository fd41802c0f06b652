import { useState } from "react";
import { useConfirm } from "../../context/ConfirmContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useRequireOnline } from "../../hooks/useRequireOnline";
import { useDeleteSavedSearch, useUpdateSavedSearch } from "../../hooks/useSavedSearches";
import { getErrorMessage } from "../../utils/errorMessages/getErrorMessage";
import { ActionMenu } from "../shared/ActionMenu";
import { IconButton } from "../shared/IconButton";
import { SearchNameSheet } from "./SearchNameSheet";

/** The button and sheets that rename, mute and delete a saved search. */
export function SavedSearchMenu({ savedSearch: { id, name, muted }, style }) {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const requireOnline = useRequireOnline();
  const renameMutation = useUpdateSavedSearch();
  const muteMutation = useUpdateSavedSearch();
  const deleteMutation = useDeleteSavedSearch();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);

  const showError = (error) => showSnackbar(getErrorMessage(error));
  const stopRenaming = () => setIsRenaming(false);
  const toggleMuted = () => muteMutation.mutate({ id, muted: !muted }, { onError: showError });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: "Delete this search?",
      message: `You'll no longer hear about new spaces for “${name}”.`,
      confirmLabel: "Delete search",
      destructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(id, { onError: showError });
  }

  const actions = [
    { label: "Rename", icon: "edit-2", onPress: () => setIsRenaming(true) },
    muted
      ? { label: "Unmute alerts", icon: "bell", onPress: toggleMuted }
      : { label: "Mute alerts", icon: "bell-off", onPress: toggleMuted },
    { label: "Delete", icon: "trash-2", destructive: true, onPress: confirmDeletion },
  ];

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={`Options for ${name}`}
        onPress={() => requireOnline(() => setIsMenuVisible(true))}
        style={style}
      />
      <ActionMenu
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={name}
        actions={actions}
      />
      <SearchNameSheet
        visible={isRenaming}
        onClose={stopRenaming}
        title="Rename search"
        initialText={name}
        submitLabel="Save name"
        mutation={renameMutation}
        onSubmit={(newName) =>
          renameMutation.mutate({ id, name: newName }, { onSuccess: stopRenaming })
        }
      />
    </>
  );
}
