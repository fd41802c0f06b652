import { useAuth } from "../../context/AuthContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Notice } from "../shared/Notice";

const OFFLINE_NOTICE = {
  tone: "warning",
  icon: "wifi-off",
  message: "Offline. Reconnect to continue.",
};

const NOTICES_BY_END_REASON = {
  expired: { tone: "warning", icon: "log-out", message: "You were signed out. Sign in again." },
  deleted: { tone: "success", icon: "check-circle", message: "Your account is deleted." },
};

/** Says that the phone is offline, or why the last session ended. */
export function WelcomeNotice() {
  const { endReason } = useAuth();
  const notice = useIsOnline() ? NOTICES_BY_END_REASON[endReason] : OFFLINE_NOTICE;
  useAnnouncement(notice?.message);

  return notice ? <Notice {...notice} /> : null;
}
