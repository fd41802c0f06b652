const { defineIdAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) => {
  const Conversation = sequelize.define("Conversation", {
    id: defineIdAttribute(),
    listingId: DataTypes.UUID,
    seekerId: DataTypes.UUID,
    providerId: DataTypes.UUID,
    lastSequence: DataTypes.INTEGER,
    lastMessageAt: DataTypes.DATE,
  });

  Conversation.associate = ({ Listing, Message, Profile }) => {
    Conversation.belongsTo(Listing, { as: "listing", foreignKey: "listingId" });
    Conversation.belongsTo(Profile, { as: "seeker", foreignKey: "seekerId" });
    Conversation.belongsTo(Profile, { as: "provider", foreignKey: "providerId" });
    // An include of this selects the message whose sequence equals lastSequence.
    Conversation.hasOne(Message, { as: "lastMessage", foreignKey: "conversationId" });
  };

  return Conversation;
};
