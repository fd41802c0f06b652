import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { ActionMenu } from "../shared/ActionMenu";

/** Intercepts leaving the editor with unsaved input, and offers to keep or discard it. */
export function UnsavedChangesMenu({ hasChanges, isSavedRef, saveAction, onDiscard }) {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);

  // The editor closes right after a save, before the render that resets `hasChanges`.
  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setLeaveAction(data.action);
  });

  const leaveEditor = () => navigation.dispatch(leaveAction);

  function discardAndLeave() {
    onDiscard();
    leaveEditor();
  }

  // Offline or during an upload, the editor's backup keeps the input instead of the server.
  const keepAction = saveAction.disabled
    ? { label: "Finish later", hint: "Your changes stay on this phone.", onPress: leaveEditor }
    : { label: "Save and close", onPress: saveAction.onPress };

  return (
    <ActionMenu
      visible={leaveAction !== null}
      onClose={() => setLeaveAction(null)}
      title="Keep your changes?"
      actions={[
        { ...keepAction, icon: "save" },
        { label: "Discard changes", icon: "trash-2", destructive: true, onPress: discardAndLeave },
      ]}
    />
  );
}
