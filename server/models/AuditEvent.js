module.exports = (sequelize, DataTypes) => {
  const AuditEvent = sequelize.define("AuditEvent", {
    id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
    actorId: DataTypes.UUID,
    action: DataTypes.TEXT,
    itemType: DataTypes.TEXT,
    itemId: DataTypes.UUID,
    subjectUserId: DataTypes.UUID,
    revision: DataTypes.INTEGER,
    reason: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });

  AuditEvent.associate = (models) => {
    AuditEvent.belongsTo(models.Profile, { as: "actor", foreignKey: "actorId" });
  };

  return AuditEvent;
};
