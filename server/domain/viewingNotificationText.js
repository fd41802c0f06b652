const { getFirstName } = require("./names");
const { formatSlot } = require("./slotFormat");
const { getOtherRole } = require("./viewingAccess");

function describeAppointment({ role, otherName, title, time, location }) {
  const body =
    role === "seeker"
      ? `${otherName} will show you ${title} on ${time}.`
      : `You are showing ${title} to ${otherName} on ${time}.`;
  return { body, mail: { paragraphs: [location] } };
}

function describeReminder(values) {
  return { title: "Your viewing is coming up", ...describeAppointment(values) };
}

function describeCancellation({ viewing, role, otherName, title, time }) {
  const subject = time ? `viewing of ${title} on ${time}` : `request to view ${title}`;
  const reason = viewing.cancelReason ? ` Reason: ${viewing.cancelReason}` : "";
  const heading = time ? "Viewing cancelled" : "Request cancelled";
  // An account deletion is one of the system's causes, so this text names nobody.
  if (viewing.cancelledBy === null) {
    return { title: heading, body: `The ${subject} was cancelled.${reason}`, actorId: null };
  }
  const actorName = viewing.cancelledBy === role ? "You" : otherName;
  return { title: heading, body: `${actorName} cancelled the ${subject}.${reason}` };
}

// Notifications and mail outlive a withdrawn consent or a hidden phone number, so no text holds
// screening data, a check's outcome or a phone number.
const TEXT_BUILDERS = {
  requested: {
    provider: ({ viewing, otherName, title, proposedTimes }) => ({
      title: "New viewing request",
      body: `${otherName} would like to see ${title}.`,
      mail: {
        paragraphs: [
          `Proposed: ${proposedTimes.join(" or ")}`,
          ...(viewing.message ? [`“${viewing.message}”`] : []),
        ],
      },
    }),
  },
  accepted: {
    seeker: (values) => ({ title: "Viewing accepted", ...describeAppointment(values) }),
    provider: (values) => ({ title: "Viewing confirmed", ...describeAppointment(values) }),
  },
  declined: {
    seeker: ({ viewing, otherName, title }) => ({
      title: "Request declined",
      body: `${otherName} declined your request to view ${title}. Reason: ${viewing.declineReason}`,
    }),
  },
  cancelled: { seeker: describeCancellation, provider: describeCancellation },
  expired: {
    seeker: ({ otherName, title }) => ({
      title: "Request expired",
      body: `${otherName} didn't answer your request to view ${title}. You can propose new times.`,
    }),
    provider: ({ otherName, title }) => ({
      title: "Request expired",
      body: `${otherName}'s request to view ${title} expired without an answer.`,
      mail: false,
    }),
  },
  completed: {
    seeker: ({ otherName, title }) => ({
      title: "How was your viewing?",
      body: `Rate ${otherName}, who showed you ${title}.`,
      mail: false,
    }),
  },
  reminder: { seeker: describeReminder, provider: describeReminder },
  consentChanged: {
    provider: ({ viewing, otherName, title }) => ({
      title: viewing.shareScreening ? "Screening shared" : "Screening withheld",
      body: viewing.shareScreening
        ? `${otherName} shared their screening profile for ${title}.`
        : `${otherName} stopped sharing their screening profile for ${title}.`,
      mail: false,
    }),
  },
  checkRequested: {
    seeker: ({ otherName, title }) => ({
      title: "Background check requested",
      body: `${otherName} would like a background check before showing you ${title}.`,
    }),
  },
  checkDecided: {
    provider: ({ otherName, title }) => ({
      title: "Background check reviewed",
      body: `Open ${otherName}'s request to view ${title} for the result.`,
    }),
  },
};

/**
 * Returns the part of a NotificationContent that `role` reads about an event, or null if the event
 * does not concern that role. `viewing` includes its listing and both parties.
 */
function describeViewingEvent({ viewing, eventName, role }) {
  const buildText = TEXT_BUILDERS[eventName][role];
  if (!buildText) return null;

  const { title, address, city, timeZone } = viewing.listing.verifiedVersion;
  const otherParty = viewing[getOtherRole(role)];
  return {
    actorId: otherParty.id,
    ...buildText({
      viewing,
      role,
      otherName: getFirstName(otherParty),
      title: `“${title}”`,
      location: `Address: ${address}, ${city}`,
      time: viewing.chosenSlot && formatSlot(viewing.chosenSlot, timeZone),
      proposedTimes: viewing.slots.map((slot) => formatSlot(slot, timeZone)),
    }),
  };
}

module.exports = { describeViewingEvent };
