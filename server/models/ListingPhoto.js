const { defineIdAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) => {
  const ListingPhoto = sequelize.define("ListingPhoto", {
    id: defineIdAttribute(),
    listingId: DataTypes.UUID,
    path: DataTypes.TEXT,
    fingerprint: DataTypes.BIGINT,
    position: DataTypes.INTEGER,
    expiresAt: DataTypes.DATE,
  });

  ListingPhoto.associate = ({ Listing }) => {
    ListingPhoto.belongsTo(Listing, { as: "listing", foreignKey: "listingId" });
  };

  return ListingPhoto;
};
