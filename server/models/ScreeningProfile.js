module.exports = (sequelize, DataTypes) =>
  sequelize.define(
    "ScreeningProfile",
    {
      userId: { type: DataTypes.UUID, primaryKey: true },
      companyName: DataTypes.TEXT,
      jobTitle: DataTypes.TEXT,
      teamSize: DataTypes.INTEGER,
      intendedUse: DataTypes.TEXT,
      moveInDate: DataTypes.DATEONLY,
      monthlyBudget: DataTypes.DECIMAL(12, 2),
      referencesCount: DataTypes.INTEGER,
      updatedAt: { type: DataTypes.DATE, allowNull: false },
    },
    { tableName: "screening_profiles" },
  );
