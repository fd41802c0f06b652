module.exports = (sequelize, DataTypes) =>
  sequelize.define(
    "QueuedMail",
    {
      id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
      userId: DataTypes.UUID,
      actorId: DataTypes.UUID,
      message: DataTypes.JSONB,
      attemptCount: DataTypes.INTEGER,
      nextAttemptAt: DataTypes.DATE,
    },
    { tableName: "queued_mails" },
  );
