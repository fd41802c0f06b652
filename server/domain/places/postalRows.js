const NEW_YORK_BOROUGHS_BY_COUNTY_CODE = {
  "005": "Bronx",
  "047": "Brooklyn",
  "061": "Manhattan",
  "081": "Queens",
  "085": "Staten Island",
};

/**
 * @typedef {object} PostalRow
 * @property {string} countryCode
 * @property {string} postalCode
 * @property {string} placeName
 * @property {string} cityName The place name, unless the place is a part of a larger city.
 * @property {string} [boroughName]
 * @property {string} state The text after the comma in "Portland, ME".
 * @property {string} stateName
 * @property {number} lat
 * @property {number} lng
 */

const isMilitaryAddress = (record) => record.countryCode === "US" && !record.stateCode;

function getState({ countryCode, stateCode, stateName }, isTerritory) {
  if (isTerritory || !stateName) {
    const countryName = new Intl.DisplayNames("en", { type: "region" }).of(countryCode);
    return { state: countryCode, stateName: countryName };
  }
  // Many countries number their states, and "Paris, 11" would mean nothing to a reader.
  return { state: /^[A-Z]+$/.test(stateCode) ? stateCode : stateName, stateName };
}

function findBoroughName({ countryCode, stateCode, countyCode }) {
  if (countryCode !== "US" || stateCode !== "NY") return undefined;
  return NEW_YORK_BOROUGHS_BY_COUNTY_CODE[countyCode];
}

/** "Berlin Kreuzberg" in the municipality "Berlin, Stadt" belongs to "Berlin". */
function getCityName({ placeName, municipalityName }) {
  const [name] = municipalityName.split(",");
  return name && placeName.startsWith(`${name} `) ? name : placeName;
}

/**
 * Assigns a city and a state to the records of a GeoNames postal file.
 * @param {object[]} records
 * @param {{isTerritory: boolean}} options A territory's country code serves as its state.
 * @returns {PostalRow[]}
 */
function toPostalRows(records, { isTerritory }) {
  return records
    .filter((record) => !isMilitaryAddress(record))
    .map((record) => {
      const { countryCode, postalCode, placeName, lat, lng } = record;
      const boroughName = findBoroughName(record);
      return {
        countryCode,
        postalCode,
        placeName,
        cityName: boroughName ? "New York" : getCityName(record),
        boroughName,
        ...getState(record, isTerritory),
        lat,
        lng,
      };
    });
}

module.exports = { toPostalRows };
