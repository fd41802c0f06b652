module.exports = (sequelize, DataTypes) => {
  const UserBlock = sequelize.define("UserBlock", {
    blockerId: { type: DataTypes.UUID, primaryKey: true },
    blockedId: { type: DataTypes.UUID, primaryKey: true },
    createdAt: DataTypes.DATE,
  });

  UserBlock.associate = (models) => {
    UserBlock.belongsTo(models.Profile, { as: "blockedUser", foreignKey: "blockedId" });
  };

  return UserBlock;
};
