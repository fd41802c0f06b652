import { LIMITS } from "../../services/api/constants";
import { createTextRules } from "../../utils/formRules";
import { TextEntrySheet } from "../shared/TextEntrySheet";

const NAME_RULES = createTextRules({
  ...LIMITS.SavedSearchName,
  required: "Give this search a name.",
});

/** A `TextEntrySheet` for the name of a saved search. */
export function SearchNameSheet(sheetProps) {
  return (
    <TextEntrySheet
      label="Name"
      rules={NAME_RULES}
      maxLength={LIMITS.SavedSearchName.maxLength}
      returnKeyType="done"
      {...sheetProps}
    />
  );
}
