import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { getThreadKey } from "../utils/threads";
import { useStoredValue } from "./useStoredValue";

/** The composer's text for `thread`, which is stored across screens and app restarts. */
export function useMessageDraft(thread) {
  const [storedDraft, storeDraft] = useStoredValue(`messageDraft:${getThreadKey(thread)}`, "");
  // A controlled TextInput needs its value synchronously, which the stored value is not.
  const [typedDraft, setTypedDraft] = useState(null);

  // Another screen of the same thread may have edited or sent the draft while this one was covered.
  useFocusEffect(useCallback(() => setTypedDraft(null), []));

  function setDraft(text) {
    setTypedDraft(text);
    storeDraft(text);
  }

  return [typedDraft ?? storedDraft ?? "", setDraft];
}
