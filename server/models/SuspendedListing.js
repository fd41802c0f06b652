module.exports = (sequelize, DataTypes) =>
  sequelize.define("SuspendedListing", {
    listingId: { type: DataTypes.UUID, primaryKey: true },
    previousStatus: DataTypes.TEXT,
  });
