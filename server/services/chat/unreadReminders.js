const { Op } = require("sequelize");
const { getFirstName } = require("../../domain/names");
const { createNotification } = require("../notifications/notifications");
const { lockProfilesShared } = require("../profileLocks");
const { getThreadDetails } = require("./threadDetails");

function buildReminderTitle(unreadCount, sender) {
  const subject = unreadCount === 1 ? "New message" : `${unreadCount} new messages`;
  return `${subject} from ${getFirstName(sender)}`;
}

/** Returns null for a thread that is restricted, such as by a block since the message was sent. */
async function buildReminder(context, { conversationId, userId, unreadCount }) {
  const { listing, otherParty, restriction } = await getThreadDetails(
    context,
    { id: userId },
    { conversationId },
  );
  if (restriction) return null;

  const lastMessage = await context.models.Message.findOne({
    where: { conversationId, senderId: otherParty.id },
    order: [["sequence", "DESC"]],
  });
  return {
    userId,
    actorId: otherParty.id,
    category: "messages",
    title: buildReminderTitle(unreadCount, otherParty),
    body: `About “${listing.verifiedVersion.title}”`,
    target: { type: "conversation", id: conversationId },
    mail: { paragraphs: [`${getFirstName(otherParty)} wrote: ${lastMessage.body}`] },
  };
}

/** The lock keeps a name or a message's text from being stored after its account's erasure. */
async function storeReminder(context, reminder, transaction) {
  const partyIds = [reminder.userId, reminder.actorId];
  const parties = await lockProfilesShared(context, partyIds, transaction);
  if (parties.some((party) => party.deletedAt)) return;
  await createNotification(context, reminder, transaction);
}

async function sendReminder(context, inboxEntry) {
  const { conversationId, userId, reminderDueAt } = inboxEntry;
  const reminder = await buildReminder(context, inboxEntry);

  await context.sequelize.transaction(async (transaction) => {
    // Matches no row after another process has sent this reminder, or the user has read the thread.
    const [claimedCount] = await context.models.InboxEntry.update(
      { reminderDueAt: null },
      { where: { conversationId, userId, reminderDueAt }, transaction },
    );
    if (claimedCount === 1 && reminder) await storeReminder(context, reminder, transaction);
  });
}

function findDueEntry(context) {
  return context.models.InboxEntry.findOne({
    where: { reminderDueAt: { [Op.lte]: context.clock.now() } },
    order: ["reminderDueAt"],
  });
}

/**
 * Notifies the recipients of messages that have stayed unread for UNREAD_REMINDER_DELAY_MS. A
 * conversation gets no further reminder until its recipient has read it.
 * @param {import("../../context").Context} context
 * @param {AbortSignal} [signal]
 * @returns {Promise<void>}
 */
async function sendUnreadReminders(context, signal) {
  let inboxEntry = await findDueEntry(context);
  while (inboxEntry && !signal?.aborted) {
    await sendReminder(context, inboxEntry);
    inboxEntry = await findDueEntry(context);
  }
}

module.exports = { sendUnreadReminders };
