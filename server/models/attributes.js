const { DataTypes } = require("sequelize");

/** Defines a random UUID primary key. */
function defineIdAttribute() {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}

/** Defines a `numeric` column that reads as a number, where pg returns a string. */
function defineNumericAttribute(attributeName) {
  return {
    type: DataTypes.DECIMAL,
    get() {
      const value = this.getDataValue(attributeName);
      return typeof value === "string" ? Number(value) : value;
    },
  };
}

module.exports = { defineIdAttribute, defineNumericAttribute };
