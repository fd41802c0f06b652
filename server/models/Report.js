module.exports = (sequelize, DataTypes) => {
  const Report = sequelize.define("Report", {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    reporterId: { type: DataTypes.UUID, allowNull: false },
    targetType: { type: DataTypes.TEXT, allowNull: false },
    targetId: { type: DataTypes.UUID, allowNull: false },
    reportedUserId: { type: DataTypes.UUID, allowNull: false },
    reason: { type: DataTypes.TEXT, allowNull: false },
    details: DataTypes.TEXT,
    messageBody: DataTypes.TEXT,
    status: { type: DataTypes.TEXT, allowNull: false, defaultValue: "open" },
    createdAt: { type: DataTypes.DATE, allowNull: false },
    resolvedAt: DataTypes.DATE,
  });

  Report.associate = (models) => {
    Report.belongsTo(models.Profile, { as: "reporter", foreignKey: "reporterId" });
    Report.belongsTo(models.Profile, { as: "reportedUser", foreignKey: "reportedUserId" });
  };

  return Report;
};
