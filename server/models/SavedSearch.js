const { defineIdAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) =>
  sequelize.define("SavedSearch", {
    id: defineIdAttribute(),
    userId: DataTypes.UUID,
    name: DataTypes.TEXT,
    filter: DataTypes.JSONB,
    placeLabel: DataTypes.TEXT,
    muted: DataTypes.BOOLEAN,
    createdAt: DataTypes.DATE,
    openedAt: DataTypes.DATE,
  });
