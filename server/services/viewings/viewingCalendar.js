const ics = require("ics");
const { getFirstName } = require("../../domain/names");
const { formatSlot } = require("../../domain/slotFormat");
const { getOtherRole } = require("../../domain/viewingAccess");
const { calculateEndTime } = require("../../domain/viewingSlots");

// A calendar replaces an event when it receives the same UID with a higher sequence number.
function describeEvent(viewing, role) {
  const { title, timeZone } = viewing.listing.verifiedVersion;
  if (viewing.status === "cancelled") {
    return { title: `Cancelled viewing: ${title}`, status: "CANCELLED", sequence: 1 };
  }
  const otherName = getFirstName(viewing[getOtherRole(role)]);
  return {
    title: `Viewing: ${title}`,
    description: `With ${otherName} on ${formatSlot(viewing.chosenSlot, timeZone)}.`,
    status: "CONFIRMED",
    sequence: 0,
  };
}

// Floorlark is the organizer and the recipient the only attendee, so that neither party learns the
// other's e-mail address.
function describeParticipants(context, recipient) {
  return {
    organizer: { name: "Floorlark", email: context.config.supportEmail },
    attendees: [
      { name: recipient.email, email: recipient.email, partstat: "ACCEPTED", rsvp: false },
    ],
  };
}

/**
 * Builds the invitation to an accepted viewing, or its withdrawal once the viewing is cancelled.
 * @param {import("../../context").Context} context
 * @param {{viewing: object, role: "seeker" | "provider"}} recipient
 * @returns {{method: string, content: string}} A nodemailer icalEvent.
 */
function buildInvitation(context, { viewing, role }) {
  const method = viewing.status === "cancelled" ? "CANCEL" : "REQUEST";
  const { address, city } = viewing.listing.verifiedVersion;
  const { error, value: content } = ics.createEvent({
    method,
    productId: "-//Floorlark//Viewings//EN",
    uid: `${viewing.id}@floorlark`,
    timestamp: context.clock.now().getTime(),
    start: viewing.chosenSlot.getTime(),
    end: calculateEndTime(viewing.chosenSlot).getTime(),
    location: `${address}, ${city}`,
    ...describeEvent(viewing, role),
    ...describeParticipants(context, viewing[role]),
  });
  if (error) throw error;
  return { method, content };
}

module.exports = { buildInvitation };
