const { randomUUID } = require("node:crypto");
const { markMessagesRead } = require("../../services/chat/messageReading");
const { sendMessage } = require("../../services/chat/messageSending");
const { createReport } = require("../../services/safety/reports");
const { backdateContext } = require("./backdating");

const REPLY_DELAY_HOURS = 0.3;

/** Sends `bodies` in turns, the seeker first. The last message stays unread, and is returned. */
async function seedConversation(context, { seeker, listingId, ageHours, bodies }) {
  const { providerId } = await context.models.Listing.findByPk(listingId);
  let message;
  for (const [index, body] of bodies.entries()) {
    const sender = index % 2 === 0 ? seeker : { id: providerId };
    const pastContext = backdateContext(context, ageHours - index * REPLY_DELAY_HOURS);
    const target = message ? { conversationId: message.conversationId } : { listingId };
    if (message) await markMessagesRead(pastContext, sender, target);
    message = await sendMessage(pastContext, sender, { ...target, clientId: randomUUID(), body });
  }
  return message;
}

/** Creates chats for the seeker and provider logins, and one reported message. */
async function seedConversations(context, { maya, jonah, aisha }, { featured, generated }) {
  await seedConversation(context, {
    seeker: maya,
    listingId: featured.cornerLoft,
    ageHours: 3.5,
    bodies: [
      "Hi! Is the loft free from next month? We'd bring a dog.",
      "It is, and dogs are welcome. Two live on that floor already.",
      "Great. Is there a bike room?",
      "Yes, in the basement, with its own key. I'll show you when you visit.",
    ],
  });
  await seedConversation(context, {
    seeker: maya,
    listingId: generated[6],
    ageHours: 50,
    bodies: [
      "Would you consider a six-month term?",
      "We could do that. When would you like to start?",
    ],
  });
  await seedConversation(context, {
    seeker: aisha,
    listingId: featured.glassOffice,
    ageHours: 6,
    bodies: ["Can we get in on weekends?"],
  });
  const { id } = await seedConversation(context, {
    seeker: jonah,
    listingId: generated[9],
    ageHours: 28,
    bodies: [
      "Could I see the office this week?",
      "I'm abroad. Wire the deposit today and I'll mail you the keys.",
    ],
  });
  await createReport(backdateContext(context, 26), jonah, {
    targetType: "message",
    targetId: id,
    reason: "scam",
  });
}

module.exports = { seedConversations };
