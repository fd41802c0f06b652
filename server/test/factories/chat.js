const { randomUUID } = require("node:crypto");
const { sendMessage } = require("../../services/chat/messageSending");
const { createListing } = require("./listings");
const { createMember } = require("./profiles");

/** Creates a seeker, a provider and that provider's verified listing. */
async function createChatParties(context, providerOverrides = {}) {
  const seeker = await createMember(context);
  const provider = await createMember(context, {
    displayName: "Daniel Reyes",
    ...providerOverrides,
  });
  const listing = await createListing(context, { providerId: provider.id });
  return { seeker, provider, listing };
}

/** Creates a Conversation row by sending the seeker's first message. */
async function createConversation(context, { listing, seeker, body = "Is the loft still free?" }) {
  const input = { listingId: listing.id, clientId: randomUUID(), body };
  const { conversationId } = await sendMessage(context, seeker, input);
  return context.models.Conversation.findByPk(conversationId);
}

/** Creates the parties of `createChatParties`, and their conversation with one unread message. */
async function createChat(context, providerOverrides) {
  const parties = await createChatParties(context, providerOverrides);
  return { ...parties, conversation: await createConversation(context, parties) };
}

/** Sends a message in `conversation`, and returns its Message row. */
async function createMessage(context, conversation, { sender, body = "Dogs are welcome." }) {
  const input = { conversationId: conversation.id, clientId: randomUUID(), body };
  const { id } = await sendMessage(context, sender, input);
  return context.models.Message.findByPk(id);
}

module.exports = { createChat, createChatParties, createConversation, createMessage };
