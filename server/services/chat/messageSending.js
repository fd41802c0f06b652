const { findChatRestriction, UNREAD_REMINDER_DELAY_MS } = require("../../domain/chat");
const { AuthenticationError, ForbiddenError } = require("../../domain/errors");
const { addMilliseconds, HOUR_MS, MINUTE_MS } = require("../../domain/time");
const { notifyListeners } = require("../events");
const { lockProfilesShared } = require("../profileLocks");
const { consumeRateLimit } = require("../rateLimits");
const { resolveThread } = require("./threadResolution");

const MESSAGE_RATE_LIMIT = { name: "message", limit: 600, windowMs: MINUTE_MS };
const NEW_CONVERSATION_RATE_LIMIT = { name: "newConversation", limit: 60, windowMs: HOUR_MS };

// Incrementing last_sequence locks the conversation until the commit, so messages become visible
// in sequence order. The sender's lock orders the message against the deletion of that account.
// Parameters: conversation id, sender id, client id, body, current time, reminder time.
const APPEND_MESSAGE_SQL = `
  WITH sender AS (
    SELECT FROM profiles WHERE id = $2 AND deleted_at IS NULL AND suspended_at IS NULL
    FOR KEY SHARE
  ), conversation AS (
    UPDATE conversations
    SET last_sequence = last_sequence + 1, last_message_at = greatest(last_message_at, $5)
    WHERE id = $1 AND EXISTS (SELECT FROM sender)
    RETURNING id, last_sequence, last_message_at
  ), inbox_update AS (
    UPDATE inbox_entries SET
      last_message_at = conversation.last_message_at,
      unread_count = CASE WHEN user_id <> $2 THEN unread_count + 1 ELSE unread_count END,
      reminder_due_at =
        CASE WHEN user_id <> $2 AND unread_count = 0 THEN $6 ELSE reminder_due_at END
    FROM conversation WHERE conversation_id = conversation.id
  )
  INSERT INTO messages (conversation_id, sequence, sender_id, client_id, body, sent_at)
  SELECT id, last_sequence, $2, $3, $4, last_message_at FROM conversation
  RETURNING id, conversation_id AS "conversationId", sequence, sent_at AS "sentAt"`;

async function appendMessage(context, { conversationId, senderId, clientId, body }, transaction) {
  const now = context.clock.now();
  const reminderDueAt = addMilliseconds(now, UNREAD_REMINDER_DELAY_MS);
  const bind = [conversationId, senderId, clientId, body, now, reminderDueAt];
  const [message] = transaction
    ? await context.sequelize.query(APPEND_MESSAGE_SQL, { bind, transaction, type: "SELECT" })
    : await context.queryPrepared(APPEND_MESSAGE_SQL, bind);
  if (!message) throw new AuthenticationError();
  return message;
}

/** The unique constraint makes a simultaneous first message wait, and then find this row. */
async function findOrCreateConversation(context, { listingId, seekerId, providerId }, transaction) {
  const { Conversation, InboxEntry } = context.models;
  const userIds = [seekerId, providerId];
  // The insert's foreign keys would otherwise lock the listing before the profiles.
  await lockProfilesShared(context, userIds, transaction);

  const lastMessageAt = context.clock.now();
  const [conversation, isCreated] = await Conversation.findCreateFind({
    where: { listingId, seekerId },
    defaults: { providerId, lastMessageAt },
    transaction,
  });
  if (isCreated) {
    const entry = { conversationId: conversation.id, listingId, lastMessageAt };
    await InboxEntry.bulkCreate(
      userIds.map((userId) => ({ ...entry, userId })),
      { transaction },
    );
  }
  return conversation;
}

async function storeMessage(context, thread, message) {
  const restriction = findChatRestriction(thread);
  if (restriction) {
    throw new ForbiddenError(restriction, `The thread is restricted: ${restriction}`);
  }
  await consumeRateLimit(context, MESSAGE_RATE_LIMIT, message.senderId);
  if (thread.conversationId) {
    return appendMessage(context, { ...message, conversationId: thread.conversationId });
  }

  return context.sequelize.transaction(async (transaction) => {
    await consumeRateLimit(context, NEW_CONVERSATION_RATE_LIMIT, message.senderId, { transaction });
    const conversation = await findOrCreateConversation(context, thread, transaction);
    return appendMessage(context, { ...message, conversationId: conversation.id }, transaction);
  });
}

/**
 * A resend fails on the unique (sender_id, client_id), or on a block or rate limit that began
 * after the original. Whatever the error, an original that is stored is the result.
 */
async function storeMessageOnce(context, thread, message) {
  try {
    return { ...(await storeMessage(context, thread, message)), conversation: thread };
  } catch (error) {
    const originalMessage = await context.models.Message.findOne({
      where: { senderId: message.senderId, clientId: message.clientId },
      include: "conversation",
    });
    if (!originalMessage) throw error;
    return originalMessage;
  }
}

/**
 * Stores a message once per sender and `clientId`, and publishes `message.new` to both parties.
 * The first message of a thread creates its conversation.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {import("./threadResolution").ThreadTarget & {clientId: string, body: string}} input
 * @returns {Promise<{id: string, conversationId: string, sequence: number, sentAt: Date}>} The
 *   committed message.
 */
async function sendMessage(context, viewer, { clientId, body, ...target }) {
  const thread = await resolveThread(context, viewer, target);
  const message = await storeMessageOnce(context, thread, { senderId: viewer.id, clientId, body });
  const { seekerId, providerId } = message.conversation;
  // A failure here withholds the acknowledgement, so the client resends and this runs again.
  await notifyListeners(context, {
    type: "message.new",
    userIds: [seekerId, providerId],
    payload: { id: message.id },
  });
  return message;
}

module.exports = { MESSAGE_RATE_LIMIT, NEW_CONVERSATION_RATE_LIMIT, sendMessage };
