const { isDeepStrictEqual } = require("node:util");
const { schemas } = require("../config/contract");
const { normalizeText } = require("./listingText");

/** The fields that a provider edits, and the two that derive from them: city and timeZone. */
const EMPTY_CONTENT = {
  externalId: null,
  type: null,
  title: null,
  description: null,
  address: null,
  postalCode: null,
  district: null,
  city: null,
  lat: null,
  lng: null,
  timeZone: null,
  price: null,
  pricePeriod: "month",
  deposit: null,
  minimumTermMonths: null,
  sizeSqm: null,
  capacity: null,
  furnished: false,
  amenities: [],
  availableFrom: null,
};

const REVIEWED_FIELDS = [
  ...["title", "description"],
  ...["address", "postalCode", "district", "lat", "lng"],
  ...["price", "pricePeriod", "deposit"],
];

const TWO_DECIMAL_FIELDS = ["price", "deposit", "sizeSqm"];

function pickContent(listing) {
  return Object.fromEntries(Object.keys(EMPTY_CONTENT).map((name) => [name, listing[name]]));
}

function normalizeValue(name, value) {
  if (value === null) return EMPTY_CONTENT[name];
  if (typeof value === "string") return normalizeText(name, value);
  if (TWO_DECIMAL_FIELDS.includes(name)) return Number(value.toFixed(2));
  if (name === "amenities") return schemas.Amenity.enum.filter((item) => value.includes(item));
  return value;
}

/** Converts content fields to their stored form, so that equal values compare as equal. */
function normalizeContent(input) {
  const names = Object.keys(EMPTY_CONTENT).filter((name) => input[name] !== undefined);
  return Object.fromEntries(names.map((name) => [name, normalizeValue(name, input[name])]));
}

/** @returns {object} The fields of `next` that differ from `current`. */
function findChanges(current, next) {
  return Object.fromEntries(
    Object.entries(next).filter(([name, value]) => !isDeepStrictEqual(current[name], value)),
  );
}

function isPricedPerPerson(type) {
  return schemas.PerPersonListingType.enum.includes(type);
}

/** Tells whether `changes` touch what a moderator verified. Photo changes always do. */
function needsReview(current, changes) {
  const changesPriceBasis =
    "type" in changes && isPricedPerPerson(changes.type) !== isPricedPerPerson(current.type);
  return changesPriceBasis || REVIEWED_FIELDS.some((name) => name in changes);
}

/** What seekers saw last. It outlives later edits, which they must not see before review. */
function buildVerifiedVersion(listing, photos) {
  const { externalId, ...content } = pickContent(listing);
  return { ...content, photos: photos.map(({ id, path }) => ({ id, path })) };
}

module.exports = {
  EMPTY_CONTENT,
  pickContent,
  normalizeContent,
  findChanges,
  isPricedPerPerson,
  needsReview,
  buildVerifiedVersion,
};
