import { getErrorMessage } from "../../utils/errorMessages/getErrorMessage";

const LISTING_CLOSED_TEXT = "This space is closed to new chats.";

// Other features use these codes too, with wording that does not fit a message.
const TEXT_BY_CODE = {
  listing_unavailable: LISTING_CLOSED_TEXT,
  not_found: LISTING_CLOSED_TEXT,
  rate_limited: "You've sent a lot in a short time. Try again later.",
};

/** Explains the code of a `message.error` event, or a thread's restriction. */
export function getSendFailureText(code) {
  return TEXT_BY_CODE[code] ?? getErrorMessage({ code });
}
