import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

const FEEDBACK_BY_TYPE = Platform.select({
  ios: {
    selection: () => Haptics.selectionAsync(),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  },
  // The functions above would need the VIBRATE permission and ignore the touch feedback setting.
  android: {
    selection: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click),
    success: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Confirm),
    error: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Reject),
  },
});

/** @param {"selection" | "success" | "error"} type */
export function playHaptic(type) {
  // A device that lacks the effect rejects, which must not fail the user's action.
  FEEDBACK_BY_TYPE[type]().catch(() => {});
}
