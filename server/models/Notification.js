const { defineIdAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) =>
  sequelize.define("Notification", {
    id: defineIdAttribute(),
    userId: DataTypes.UUID,
    actorId: DataTypes.UUID,
    category: DataTypes.TEXT,
    title: DataTypes.TEXT,
    body: DataTypes.TEXT,
    targetType: DataTypes.TEXT,
    targetId: DataTypes.UUID,
    createdAt: DataTypes.DATE,
    readAt: DataTypes.DATE,
  });
