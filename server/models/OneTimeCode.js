module.exports = (sequelize, DataTypes) =>
  sequelize.define("OneTimeCode", {
    email: { type: DataTypes.CITEXT, primaryKey: true },
    codeHash: DataTypes.TEXT,
    attemptCount: DataTypes.INTEGER,
    expiresAt: DataTypes.DATE,
  });
