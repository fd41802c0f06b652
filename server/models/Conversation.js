module.exports = (sequelize, DataTypes) => {
  const Conversation = sequelize.define(
    "Conversation",
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      listingId: { type: DataTypes.UUID, allowNull: false },
      seekerId: { type: DataTypes.UUID, allowNull: false },
      providerId: { type: DataTypes.UUID, allowNull: false },
      lastSequence: { type: DataTypes.INTEGER, allowNull: false, defaultValue: 0 },
      lastMessageAt: { type: DataTypes.DATE, allowNull: false },
    },
    { tableName: "conversations" },
  );

  Conversation.associate = ({ Listing, Profile }) => {
    Conversation.belongsTo(Listing, { as: "listing", foreignKey: "listingId" });
    Conversation.belongsTo(Profile, { as: "seeker", foreignKey: "seekerId" });
    Conversation.belongsTo(Profile, { as: "provider", foreignKey: "providerId" });
  };

  return Conversation;
};
