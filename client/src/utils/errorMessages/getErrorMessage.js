import { accountErrorMessages } from "./account";
import { authErrorMessages } from "./auth";
import { browseErrorMessages } from "./browse";
import { chatErrorMessages } from "./chat";
import { commonErrorMessages, MESSAGES_BY_STATUS, UNKNOWN_ERROR_MESSAGE } from "./common";
import { deviceErrorMessages } from "./device";
import { listingEditorErrorMessages } from "./listingEditor";
import { listingImportErrorMessages } from "./listingImport";
import { moderationErrorMessages } from "./moderation";
import { myListingsErrorMessages } from "./myListings";
import { safetyErrorMessages } from "./safety";
import { savedErrorMessages } from "./saved";
import { screeningErrorMessages } from "./screening";
import { viewingsErrorMessages } from "./viewings";

// A key is an error code, a field error code, or "fieldName.code" for one field only.
const MESSAGES = {
  ...commonErrorMessages,
  ...accountErrorMessages,
  ...authErrorMessages,
  ...browseErrorMessages,
  ...chatErrorMessages,
  ...deviceErrorMessages,
  ...listingEditorErrorMessages,
  ...listingImportErrorMessages,
  ...moderationErrorMessages,
  ...myListingsErrorMessages,
  ...safetyErrorMessages,
  ...savedErrorMessages,
  ...screeningErrorMessages,
  ...viewingsErrorMessages,
};

/** Returns an error's cause in the user's words. The technical `message` is never shown. */
export function getErrorMessage(error) {
  const fieldMessage = Object.entries(error?.fields ?? {})
    .map(([fieldName, code]) => MESSAGES[`${fieldName}.${code}`])
    .find(Boolean);
  return (
    fieldMessage ??
    MESSAGES[error?.code] ??
    MESSAGES_BY_STATUS[error?.status] ??
    UNKNOWN_ERROR_MESSAGE
  );
}

/** Returns the text shown below the input `fieldName` for a validation `code`. */
export function getFieldErrorMessage(fieldName, code) {
  return MESSAGES[`${fieldName}.${code}`] ?? MESSAGES[code] ?? MESSAGES.invalid;
}
