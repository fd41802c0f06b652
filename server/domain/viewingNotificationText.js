const { formatSlot } = require("./slotFormat");
const { getOtherRole } = require("./viewingAccess");
const { getFirstName } = require("./names");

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
    seeker: ({ otherName, title, time, location }) => ({
      title: "Viewing accepted",
      body: `${otherName} will show you ${title} on ${time}.`,
      mail: { paragraphs: [location] },
    }),
    provider: ({ otherName, title, time, location }) => ({
      title: "Viewing confirmed",
      body: `You are showing ${title} to ${otherName} on ${time}.`,
      mail: { paragraphs: [location] },
    }),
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
  },
  completed: {
    seeker: ({ otherName, title }) => ({
      title: "How was your viewing?",
      body: `Rate ${otherName}, who showed you ${title}.`,
      mail: false,
    }),
  },
  reminder: {
    seeker: ({ otherName, title, time, location }) => ({
      title: "Your viewing is coming up",
      body: `${otherName} will show you ${title} on ${time}.`,
      mail: { paragraphs: [location] },
    }),
    provider: ({ otherName, title, time, location }) => ({
      title: "Your viewing is coming up",
      body: `You are showing ${title} to ${otherName} on ${time}.`,
      mail: { paragraphs: [location] },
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
