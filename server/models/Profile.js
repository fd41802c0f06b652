const { defineIdAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) =>
  sequelize.define("Profile", {
    id: defineIdAttribute(),
    email: DataTypes.CITEXT,
    emailConfirmedAt: DataTypes.DATE,
    passwordHash: DataTypes.TEXT,
    displayName: DataTypes.TEXT,
    phone: DataTypes.TEXT,
    showPhone: DataTypes.BOOLEAN,
    role: DataTypes.TEXT,
    units: DataTypes.TEXT,
    notificationSettings: DataTypes.JSONB,
    unsubscribeToken: DataTypes.UUID,
    ratingCount: DataTypes.INTEGER,
    ratingSum: DataTypes.INTEGER,
    createdAt: DataTypes.DATE,
    suspendedAt: DataTypes.DATE,
    deletedAt: DataTypes.DATE,
  });
