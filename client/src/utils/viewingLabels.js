/** The badge and the heading of each request status. */
export const VIEWING_STATUSES = {
  pending: { label: "Pending", title: "Viewing requested", tone: "warning", icon: "clock" },
  accepted: { label: "Accepted", title: "Viewing accepted", tone: "success", icon: "calendar" },
  declined: { label: "Declined", title: "Request declined", tone: "error", icon: "x" },
  cancelled: { label: "Cancelled", title: "Viewing cancelled", tone: "neutral", icon: "slash" },
  expired: { label: "Expired", title: "Request expired", tone: "neutral", icon: "clock" },
  completed: { label: "Completed", title: "Viewing completed", tone: "primary", icon: "check" },
};

/** The badge of each background check status. */
export const CHECK_STATUSES = {
  not_started: { label: "No check", tone: "neutral", icon: "shield" },
  submitted: { label: "Check in review", tone: "warning", icon: "clock" },
  passed: { label: "Check passed", tone: "success", icon: "shield" },
  failed: { label: "Check not passed", tone: "error", icon: "alert-circle" },
};

export const OVERLAP_WARNING = "Overlaps another viewing of yours";

export function getOtherParty(viewing) {
  return viewing.role === "seeker" ? viewing.provider : viewing.seeker;
}
