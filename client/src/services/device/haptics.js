import * as Haptics from "expo-haptics";

const FEEDBACK_BY_TYPE = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** @param {"selection" | "success" | "error"} type */
export function playHaptic(type) {
  // A device without a vibration motor rejects, which must not fail the user's action.
  FEEDBACK_BY_TYPE[type]().catch(() => {});
}
