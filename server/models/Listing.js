const { Op } = require("sequelize");
const { defineIdAttribute, defineNumericAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) => {
  const Listing = sequelize.define("Listing", {
    id: defineIdAttribute(),
    providerId: DataTypes.UUID,
    externalId: DataTypes.TEXT,
    type: DataTypes.TEXT,
    title: DataTypes.TEXT,
    description: DataTypes.TEXT,
    address: DataTypes.TEXT,
    district: DataTypes.TEXT,
    postalCode: DataTypes.TEXT,
    city: DataTypes.TEXT,
    lat: DataTypes.DOUBLE,
    lng: DataTypes.DOUBLE,
    timeZone: DataTypes.TEXT,
    price: defineNumericAttribute("price"),
    pricePeriod: DataTypes.TEXT,
    deposit: defineNumericAttribute("deposit"),
    minimumTermMonths: DataTypes.INTEGER,
    sizeSqm: defineNumericAttribute("sizeSqm"),
    capacity: DataTypes.INTEGER,
    furnished: DataTypes.BOOLEAN,
    amenities: DataTypes.ARRAY(DataTypes.TEXT),
    availableFrom: DataTypes.DATEONLY,
    status: DataTypes.TEXT,
    revision: DataTypes.INTEGER,
    rejectReason: DataTypes.TEXT,
    verifiedVersion: DataTypes.JSONB,
    createdAt: DataTypes.DATE,
    updatedAt: DataTypes.DATE,
    submittedAt: DataTypes.DATE,
    verifiedAt: DataTypes.DATE,
    firstVerifiedAt: DataTypes.DATE,
  });

  Listing.associate = ({ ListingPhoto, Profile }) => {
    Listing.belongsTo(Profile, { as: "provider", foreignKey: "providerId" });
    Listing.hasMany(ListingPhoto, {
      as: "photos",
      foreignKey: "listingId",
      scope: { position: { [Op.ne]: null } },
    });
  };

  return Listing;
};
