const { defineIdAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) => {
  const Report = sequelize.define("Report", {
    id: defineIdAttribute(),
    reporterId: DataTypes.UUID,
    targetType: DataTypes.TEXT,
    targetId: DataTypes.UUID,
    reportedUserId: DataTypes.UUID,
    reason: DataTypes.TEXT,
    details: DataTypes.TEXT,
    messageBody: DataTypes.TEXT,
    status: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
    resolvedAt: DataTypes.DATE,
  });

  Report.associate = (models) => {
    Report.belongsTo(models.Profile, { as: "reporter", foreignKey: "reporterId" });
    Report.belongsTo(models.Profile, { as: "reportedUser", foreignKey: "reportedUserId" });
  };

  return Report;
};
