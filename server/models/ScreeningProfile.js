const { defineNumericAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) =>
  sequelize.define("ScreeningProfile", {
    userId: { type: DataTypes.UUID, primaryKey: true },
    companyName: DataTypes.TEXT,
    jobTitle: DataTypes.TEXT,
    teamSize: DataTypes.INTEGER,
    intendedUse: DataTypes.TEXT,
    moveInDate: DataTypes.DATEONLY,
    monthlyBudget: defineNumericAttribute("monthlyBudget"),
    referencesCount: DataTypes.INTEGER,
    updatedAt: DataTypes.DATE,
  });
