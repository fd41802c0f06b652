function serializeMessage(message) {
  return {
    id: message.id,
    conversationId: message.conversationId,
    sequence: message.sequence,
    senderId: message.senderId,
    clientId: message.clientId,
    body: message.body,
    sentAt: message.sentAt,
    readAt: message.readAt,
  };
}

/** `clientId` is echoed as the client wrote it; PostgreSQL returns a UUID in lower case. */
function serializeMessageAck({ id, conversationId, sequence, sentAt }, clientId) {
  return { clientId, id, conversationId, sequence, sentAt };
}

module.exports = { serializeMessage, serializeMessageAck };
