module.exports = (sequelize, DataTypes) =>
  sequelize.define(
    "PostalCode",
    {
      searchKey: { type: DataTypes.TEXT, primaryKey: true },
      postalCode: { type: DataTypes.TEXT, allowNull: false },
      label: { type: DataTypes.TEXT, allowNull: false },
      placeName: { type: DataTypes.TEXT, allowNull: false },
      city: { type: DataTypes.TEXT, allowNull: false },
      countryCode: { type: DataTypes.TEXT, allowNull: false },
      lat: { type: DataTypes.DOUBLE, allowNull: false },
      lng: { type: DataTypes.DOUBLE, allowNull: false },
      population: { type: DataTypes.INTEGER, allowNull: false },
    },
    { tableName: "postal_codes" },
  );
