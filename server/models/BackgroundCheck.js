module.exports = (sequelize, DataTypes) => {
  // One row per submission. A user with no row has the check status "not_started".
  const BackgroundCheck = sequelize.define(
    "BackgroundCheck",
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      userId: { type: DataTypes.UUID, allowNull: false },
      status: { type: DataTypes.TEXT, allowNull: false },
      consentAt: { type: DataTypes.DATE, allowNull: false },
      // The key in documentStorage; null once the retention period has ended.
      documentPath: DataTypes.TEXT,
      documentType: { type: DataTypes.TEXT, allowNull: false },
      reviewedBy: DataTypes.UUID,
      reviewedAt: DataTypes.DATE,
      note: DataTypes.TEXT,
    },
    { tableName: "background_checks" },
  );

  BackgroundCheck.associate = (models) => {
    BackgroundCheck.belongsTo(models.Profile, { as: "user", foreignKey: "userId" });
  };

  return BackgroundCheck;
};
