/** One party's view of a conversation: its position in the inbox and its unread state. */
module.exports = (sequelize, DataTypes) => {
  const InboxEntry = sequelize.define(
    "InboxEntry",
    {
      conversationId: { type: DataTypes.UUID, primaryKey: true },
      userId: { type: DataTypes.UUID, primaryKey: true },
      listingId: { type: DataTypes.UUID, allowNull: false },
      lastMessageAt: { type: DataTypes.DATE, allowNull: false },
      unreadCount: { type: DataTypes.INTEGER, allowNull: false, defaultValue: 0 },
      reminderDueAt: DataTypes.DATE,
    },
    { tableName: "inbox_entries" },
  );

  InboxEntry.associate = ({ Conversation }) => {
    InboxEntry.belongsTo(Conversation, { as: "conversation", foreignKey: "conversationId" });
  };

  return InboxEntry;
};
