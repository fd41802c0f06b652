const { defineNumericAttribute } = require("./attributes");

module.exports = (sequelize, DataTypes) => {
  const Favourite = sequelize.define("Favourite", {
    userId: { type: DataTypes.UUID, primaryKey: true },
    listingId: { type: DataTypes.UUID, primaryKey: true },
    note: DataTypes.TEXT,
    savedPrice: defineNumericAttribute("savedPrice"),
    savedPricePeriod: DataTypes.TEXT,
    savedType: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  });

  Favourite.associate = ({ Listing }) => {
    Favourite.belongsTo(Listing, { as: "listing", foreignKey: "listingId" });
  };

  return Favourite;
};
