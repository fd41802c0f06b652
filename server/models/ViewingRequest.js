module.exports = (sequelize, DataTypes) => {
  const ViewingRequest = sequelize.define(
    "ViewingRequest",
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      listingId: { type: DataTypes.UUID, allowNull: false },
      seekerId: { type: DataTypes.UUID, allowNull: false },
      providerId: { type: DataTypes.UUID, allowNull: false },
      // Lags behind closesAt until a job has run. Read it through getViewingStatus.
      status: { type: DataTypes.TEXT, allowNull: false },
      slots: { type: DataTypes.ARRAY(DataTypes.DATE), allowNull: false },
      chosenSlot: DataTypes.DATE,
      teamSize: { type: DataTypes.INTEGER, allowNull: false },
      message: { type: DataTypes.TEXT, allowNull: false, defaultValue: "" },
      shareScreening: { type: DataTypes.BOOLEAN, allowNull: false, defaultValue: false },
      checkRequestedAt: DataTypes.DATE,
      declineReason: DataTypes.TEXT,
      cancelReason: DataTypes.TEXT,
      cancelledBy: DataTypes.TEXT,
      rating: DataTypes.SMALLINT,
      // Null when no reminder is outstanding.
      remindAt: DataTypes.DATE,
      // When a pending request expires, an accepted viewing ends, or a closed request closed.
      closesAt: { type: DataTypes.DATE, allowNull: false },
      createdAt: { type: DataTypes.DATE, allowNull: false },
    },
    { tableName: "viewing_requests" },
  );

  ViewingRequest.associate = (models) => {
    ViewingRequest.belongsTo(models.Listing, { as: "listing", foreignKey: "listingId" });
    ViewingRequest.belongsTo(models.Profile, { as: "seeker", foreignKey: "seekerId" });
    ViewingRequest.belongsTo(models.Profile, { as: "provider", foreignKey: "providerId" });
  };

  return ViewingRequest;
};
