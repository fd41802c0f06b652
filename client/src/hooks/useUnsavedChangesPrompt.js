import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useConfirm } from "../context/ConfirmContext";

const DEFAULT_DIALOG = {
  title: "Discard your changes?",
  message: "What you entered here hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
  destructive: true,
};

/**
 * Asks before the screen closes while `hasUnsavedChanges`; `dialog` overrides the wording.
 * Returns `allowLeaving`, to be called before navigating away after a successful save.
 */
export function useUnsavedChangesPrompt(hasUnsavedChanges, dialog) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirm({ ...DEFAULT_DIALOG, ...dialog }))) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
}
