export const commonErrorMessages = {
  network_error: "Can't reach Floorlark. Check your connection and try again.",
  timeout: "This is taking too long. Check your connection and try again.",

  required: "Fill in this field.",
  invalid: "Check this entry.",
  too_short: "This is too short.",
  too_long: "This is too long.",
  too_small: "This number is too small.",
  too_large: "This is too large.",
  too_few: "Add at least one.",
  too_many: "That's more than allowed.",
  duplicate: "This is already listed.",
};

/** Fallbacks for an error whose code has no message. */
export const MESSAGES_BY_STATUS = {
  400: "Some of the details aren't valid. Check them and try again.",
  401: "Sign in to continue.",
  403: "Your account isn't allowed to do this.",
  404: "This is no longer available.",
  409: "This has changed since you opened it. Refresh and try again.",
  413: "That file is too large.",
  429: "Too many attempts. Wait a few minutes and try again.",
  503: "Floorlark is unavailable right now. Try again in a moment.",
};

export const UNKNOWN_ERROR_MESSAGE = "Something went wrong on our side. Try again.";
