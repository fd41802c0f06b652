const { defineIdAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) => {
  const Message = sequelize.define("Message", {
    id: defineIdAttribute(),
    conversationId: DataTypes.UUID,
    sequence: DataTypes.INTEGER,
    senderId: DataTypes.UUID,
    clientId: DataTypes.UUID,
    body: DataTypes.TEXT,
    sentAt: DataTypes.DATE,
    readAt: DataTypes.DATE,
  });

  Message.associate = ({ Conversation, Profile }) => {
    Message.belongsTo(Conversation, { as: "conversation", foreignKey: "conversationId" });
    Message.belongsTo(Profile, { as: "sender", foreignKey: "senderId" });
  };

  return Message;
};
