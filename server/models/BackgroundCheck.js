const { defineIdAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) => {
  // One row per submission. A user with no row has the check status "not_started".
  const BackgroundCheck = sequelize.define("BackgroundCheck", {
    id: defineIdAttribute(),
    userId: DataTypes.UUID,
    status: DataTypes.TEXT,
    consentAt: DataTypes.DATE,
    // The key in documentStorage; null once the retention period has ended.
    documentPath: DataTypes.TEXT,
    documentType: DataTypes.TEXT,
    reviewedBy: DataTypes.UUID,
    reviewedAt: DataTypes.DATE,
    note: DataTypes.TEXT,
  });

  BackgroundCheck.associate = (models) => {
    BackgroundCheck.belongsTo(models.Profile, { as: "user", foreignKey: "userId" });
  };

  return BackgroundCheck;
};
