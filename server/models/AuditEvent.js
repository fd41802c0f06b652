module.exports = (sequelize, DataTypes) => {
  const AuditEvent = sequelize.define("AuditEvent", {
    id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
    actorId: { type: DataTypes.UUID, allowNull: false },
    action: { type: DataTypes.TEXT, allowNull: false },
    itemType: { type: DataTypes.TEXT, allowNull: false },
    itemId: { type: DataTypes.UUID, allowNull: false },
    subjectUserId: { type: DataTypes.UUID, allowNull: false },
    revision: DataTypes.INTEGER,
    reason: DataTypes.TEXT,
    createdAt: { type: DataTypes.DATE, allowNull: false },
  });

  AuditEvent.associate = (models) => {
    AuditEvent.belongsTo(models.Profile, { as: "actor", foreignKey: "actorId" });
  };

  return AuditEvent;
};
