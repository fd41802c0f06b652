const { defineIdAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) =>
  sequelize.define("AuthToken", {
    id: defineIdAttribute(),
    userId: DataTypes.UUID,
    tokenHash: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    lastUsedAt: DataTypes.DATE,
  });
