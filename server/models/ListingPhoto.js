const { defineIdAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) =>
  sequelize.define("ListingPhoto", {
    id: defineIdAttribute(),
    listingId: DataTypes.UUID,
    path: DataTypes.TEXT,
    position: DataTypes.INTEGER,
  });
