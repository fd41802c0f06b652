/** One party's view of a conversation: its position in the inbox and its unread state. */
module.exports = (sequelize, DataTypes) => {
  const InboxEntry = sequelize.define("InboxEntry", {
    conversationId: { type: DataTypes.UUID, primaryKey: true },
    userId: { type: DataTypes.UUID, primaryKey: true },
    listingId: DataTypes.UUID,
    lastMessageAt: DataTypes.DATE,
    unreadCount: DataTypes.INTEGER,
    reminderDueAt: DataTypes.DATE,
  });

  InboxEntry.associate = ({ Conversation }) => {
    InboxEntry.belongsTo(Conversation, { as: "conversation", foreignKey: "conversationId" });
  };

  return InboxEntry;
};
