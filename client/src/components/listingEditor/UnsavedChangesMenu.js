import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { ActionMenu } from "../shared/ActionMenu";

/** Intercepts leaving the editor with unsaved input, and offers to save or discard it. */
export function UnsavedChangesMenu({ hasChanges, isSavedRef, saveAction, onDiscard }) {
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState(null);

  // The editor closes right after a save, before the render that resets `hasChanges`.
  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setLeaveAction(data.action);
  });

  function discardAndLeave() {
    onDiscard();
    navigation.dispatch(leaveAction);
  }

  return (
    <ActionMenu
      visible={leaveAction !== null}
      onClose={() => setLeaveAction(null)}
      title="Save your changes?"
      actions={[
        { ...saveAction, label: "Save and close", icon: "save" },
        { label: "Discard changes", icon: "trash-2", destructive: true, onPress: discardAndLeave },
      ]}
    />
  );
}
