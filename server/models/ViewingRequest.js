const { defineIdAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) => {
  const ViewingRequest = sequelize.define("ViewingRequest", {
    id: defineIdAttribute(),
    listingId: DataTypes.UUID,
    seekerId: DataTypes.UUID,
    providerId: DataTypes.UUID,
    // Lags behind closesAt until a job has run. Read it through getViewingStatus.
    status: DataTypes.TEXT,
    slots: DataTypes.ARRAY(DataTypes.DATE),
    chosenSlot: DataTypes.DATE,
    teamSize: DataTypes.INTEGER,
    message: DataTypes.TEXT,
    shareScreening: DataTypes.BOOLEAN,
    checkRequestedAt: DataTypes.DATE,
    declineReason: DataTypes.TEXT,
    cancelReason: DataTypes.TEXT,
    cancelledBy: DataTypes.TEXT,
    rating: DataTypes.SMALLINT,
    // Null when no reminder is outstanding.
    remindAt: DataTypes.DATE,
    // When a pending request expires, an accepted viewing ends, or a closed request closed.
    closesAt: DataTypes.DATE,
    createdAt: DataTypes.DATE,
  });

  ViewingRequest.associate = (models) => {
    ViewingRequest.belongsTo(models.Listing, { as: "listing", foreignKey: "listingId" });
    ViewingRequest.belongsTo(models.Profile, { as: "seeker", foreignKey: "seekerId" });
    ViewingRequest.belongsTo(models.Profile, { as: "provider", foreignKey: "providerId" });
  };

  return ViewingRequest;
};
