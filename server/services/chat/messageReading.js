const { Op } = require("sequelize");
const { getOtherPartyId, UNREAD_REMINDER_DELAY_MS } = require("../../domain/chat");
const { addMilliseconds } = require("../../domain/time");
const { publishEvent } = require("../events");
const { getConversation } = require("./threadResolution");

/** Messages that remain unread get a reminder of their own, timed from the oldest. */
async function findReminderTime(context, unreadCondition, transaction) {
  const oldestMessage = await context.models.Message.findOne({
    attributes: ["sentAt"],
    where: unreadCondition,
    order: ["sequence"],
    transaction,
  });
  return oldestMessage && addMilliseconds(oldestMessage.sentAt, UNREAD_REMINDER_DELAY_MS);
}

/**
 * Marks the other party's messages as read, and publishes `message.read` to both parties.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{conversationId: string, sequence?: number}} input `sequence` is the last message that
 *   the viewer has seen, by default the conversation's last.
 * @returns {Promise<void>}
 */
function markMessagesRead(context, viewer, input) {
  const { InboxEntry, Message } = context.models;

  return context.sequelize.transaction(async (transaction) => {
    const conversation = await getConversation(context, viewer, input.conversationId, transaction);
    const { id: conversationId, lastSequence } = conversation;
    const senderId = getOtherPartyId(conversation, viewer.id);
    const sequence = Math.min(input.sequence ?? lastSequence, lastSequence);
    const readAt = context.clock.now();
    const unreadCondition = { conversationId, senderId, readAt: null };

    const [readCount] = await Message.update(
      { readAt },
      { where: { ...unreadCondition, sequence: { [Op.lte]: sequence } }, transaction },
    );
    if (readCount === 0) return;

    await InboxEntry.update(
      {
        unreadCount: await Message.count({ where: unreadCondition, transaction }),
        reminderDueAt: await findReminderTime(context, unreadCondition, transaction),
      },
      { where: { conversationId, userId: viewer.id }, transaction },
    );
    const payload = { conversationId, readerId: viewer.id, sequence, readAt };
    await publishEvent(
      context,
      { type: "message.read", userIds: [viewer.id, senderId], payload },
      transaction,
    );
  });
}

module.exports = { markMessagesRead };
