import { useState } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOwnListingActions } from "../../hooks/useOwnListingActions";
import { getListingTitle } from "../../utils/ownListings";
import { ActionMenu } from "../shared/ActionMenu";
import { ArchiveDialog } from "./ArchiveDialog";

const OFFLINE_PROPS = { disabled: true, hint: "Not available offline" };

export function MyListingMenu({ listing, visible, onClose }) {
  const actions = useOwnListingActions();
  const writeProps = useIsOnline() ? {} : OFFLINE_PROPS;
  const [isArchiving, setIsArchiving] = useState(false);
  const isAllowed = (action) => listing.allowedActions.includes(action);

  const menuActions = [
    listing.status === "verified" && {
      label: "View listing",
      icon: "eye",
      onPress: () => actions.openDetail(listing),
    },
    isAllowed("edit") && {
      label: "Edit",
      icon: "edit-2",
      onPress: () => actions.openEditor(listing),
      ...writeProps,
    },
    isAllowed("duplicate") && {
      label: "Duplicate",
      icon: "copy",
      onPress: () => actions.duplicateListing(listing),
      ...writeProps,
    },
    isAllowed("archive") && {
      label: "Archive",
      icon: "archive",
      onPress: () => setIsArchiving(true),
      ...writeProps,
    },
    isAllowed("delete") && {
      label: "Delete draft",
      icon: "trash-2",
      destructive: true,
      onPress: () => actions.deleteDraft(listing),
      ...writeProps,
    },
  ];

  return (
    <>
      <ActionMenu
        visible={visible}
        onClose={onClose}
        title={getListingTitle(listing)}
        actions={menuActions.filter(Boolean)}
      />
      {isArchiving && (
        <ArchiveDialog listingIds={[listing.id]} onClose={() => setIsArchiving(false)} />
      )}
    </>
  );
}
