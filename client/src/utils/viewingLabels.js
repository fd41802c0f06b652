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

function getPartyName(viewing, role) {
  return viewing.role === role ? "You" : viewing[role].firstName;
}

/** One sentence on where the request stands, from the viewer's side. */
export function describeViewingStatus(viewing) {
  const otherName = getOtherParty(viewing).firstName;
  const isSeeker = viewing.role === "seeker";

  switch (viewing.status) {
    case "pending":
      return isSeeker
        ? `Waiting for ${otherName} to reply.`
        : `${otherName} is waiting for your reply.`;
    case "accepted":
      return isSeeker
        ? `${otherName} will show you the space.`
        : `${otherName} is coming to see the space.`;
    case "declined":
      return `${getPartyName(viewing, "provider")} declined this request.`;
    case "cancelled":
      return viewing.cancelledBy
        ? `${getPartyName(viewing, viewing.cancelledBy)} cancelled.`
        : "This viewing can't take place.";
    case "expired":
      return `${getPartyName(viewing, "provider")} didn't reply in time.`;
    default:
      return `Your viewing with ${otherName} has ended.`;
  }
}

export function describeConsent(providerName, isShared) {
  const subject = isShared ? `${providerName} sees` : `Let ${providerName} see`;
  return `${subject} your profile and check status, never your documents.`;
}

/** "Austin time". The zone's own name, America/Chicago, would name another city. */
export function describeTimeZone({ city }) {
  return `${city.split(",")[0]} time`;
}
