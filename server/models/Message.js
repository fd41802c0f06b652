module.exports = (sequelize, DataTypes) => {
  const Message = sequelize.define(
    "Message",
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      conversationId: { type: DataTypes.UUID, allowNull: false },
      sequence: { type: DataTypes.INTEGER, allowNull: false },
      senderId: { type: DataTypes.UUID, allowNull: false },
      clientId: { type: DataTypes.UUID, allowNull: false },
      body: DataTypes.TEXT,
      sentAt: { type: DataTypes.DATE, allowNull: false },
      readAt: DataTypes.DATE,
    },
    { tableName: "messages" },
  );

  Message.associate = ({ Conversation, Profile }) => {
    Message.belongsTo(Conversation, { as: "conversation", foreignKey: "conversationId" });
    Message.belongsTo(Profile, { as: "sender", foreignKey: "senderId" });
  };

  return Message;
};
