import { useState } from "react";
import { getThreadKey } from "../utils/threads";
import { useStoredValue } from "./useStoredValue";

/** The composer's text for `thread`, which outlasts the screen and an app restart. */
export function useMessageDraft(thread) {
  const [storedDraft, storeDraft] = useStoredValue(`messageDraft:${getThreadKey(thread)}`, "");
  // A controlled TextInput needs its value synchronously, which the stored value is not.
  const [typedDraft, setTypedDraft] = useState(null);

  function setDraft(text) {
    setTypedDraft(text);
    storeDraft(text);
  }

  return [typedDraft ?? storedDraft ?? "", setDraft];
}
