// Random listings and searches, and a plain in-memory search to compare the server's with.
const fc = require("fast-check");
const { schemas } = require("../config/contract");
const { calculateDistanceKm, wrapLongitude } = require("../domain/geo");

const WORDS = ["loft", "lofty", "brick", "terrace", "quiet", "corner", "garden"];
const AMENITIES = ["wifi", "pet_friendly", "parking", "cleaning"];
const PERIODS_IN_SORT_ORDER = ["month", "day", "hour"];

// Two cities are within one radius of each other, and the third is on the antimeridian.
const CITIES = [
  { city: "New York, NY", lat: 40.74, lng: -73.99 },
  { city: "Newark, NJ", lat: 40.73, lng: -74.17 },
  { city: "Adak, AK", lat: 51.88, lng: 179.99 },
];

// Few distinct values produce ties in every sort, and filters that equal a listing's value.
const price = fc.constantFrom(25, 99.99, 450, 1200.5, 5200);
const size = fc.constantFrom(1, 12.5, 68, 68.01, 900);
const capacity = fc.constantFrom(1, 4, 8, 40);
const date = fc.constantFrom("2027-01-01", "2027-02-28", "2027-03-01");
const period = fc.constantFrom(...PERIODS_IN_SORT_ORDER);
const words = fc
  .shuffledSubarray(WORDS, { minLength: 1, maxLength: 2 })
  .map((list) => list.join(" "));
const offset = fc.constantFrom(-0.3, -0.05, -0.01, -0.002, 0, 0.003, 0.02, 0.06, 0.25);
const point = fc.tuple(fc.constantFrom(...CITIES), offset, offset).map(([center, north, east]) => ({
  city: center.city,
  lat: center.lat + north,
  lng: wrapLongitude(center.lng + east),
}));

const mergeRecords = (...arbitraries) =>
  fc.tuple(...arbitraries).map((parts) => Object.assign({}, ...parts));
const createOptionalRecord = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant({}), weight: 3 }, arbitrary);
const createOptionalField = (name, arbitrary) =>
  createOptionalRecord(fc.record({ [name]: arbitrary }));

const listingArbitrary = mergeRecords(
  point,
  fc.record({
    status: fc.oneof(
      { arbitrary: fc.constant("verified"), weight: 9 },
      fc.constantFrom(...schemas.ListingStatus.enum),
    ),
    type: fc.constantFrom(...schemas.ListingType.enum),
    title: words,
    description: words,
    district: words,
    address: words,
    price,
    pricePeriod: period,
    sizeSqm: size,
    capacity,
    furnished: fc.boolean(),
    amenities: fc.subarray(AMENITIES),
    availableFrom: date,
    firstVerifiedAt: fc.nat(30).map((offsetMs) => new Date(Date.UTC(2027, 0, 1) + offsetMs)),
  }),
);

const areaArbitrary = fc.oneof(
  fc.constant({}),
  point.map(({ city }) => ({ city })),
  fc
    .tuple(point, fc.integer({ min: 1, max: 50 }))
    .map(([{ lat, lng }, radiusKm]) => ({ centerLat: lat, centerLng: lng, radiusKm })),
  fc.tuple(point, fc.constantFrom(0, 0.05, 1)).map(([{ lat, lng }, span]) => ({
    bounds: [wrapLongitude(lng - span), lat - span, wrapLongitude(lng + span), lat + span],
  })),
);

const queryArbitrary = mergeRecords(
  areaArbitrary,
  createOptionalField(
    "q",
    fc.oneof(
      words,
      words.map((text) => text.slice(0, -2)),
    ),
  ),
  createOptionalField("types", fc.subarray(schemas.ListingType.enum, { minLength: 1 })),
  createOptionalField("amenities", fc.subarray(AMENITIES, { minLength: 1, maxLength: 2 })),
  createOptionalField("priceMin", price),
  createOptionalField("priceMax", price),
  createOptionalField("pricePeriod", period),
  createOptionalField("sizeMin", size),
  createOptionalField("sizeMax", size),
  createOptionalField("capacityMin", capacity),
  createOptionalField("furnished", fc.boolean()),
  createOptionalField("availableBy", date),
  fc.record({
    sort: fc.constantFrom(...schemas.ListingSort.enum),
    limit: fc.constantFrom(7, 20, 100),
  }),
)
  .filter((query) => !(query.priceMin > query.priceMax || query.sizeMin > query.sizeMax))
  .filter((query) => query.sort !== "distance" || "centerLat" in query);

const getDistanceKm = (listing, query) =>
  calculateDistanceKm({ lat: query.centerLat, lng: query.centerLng }, listing);

const hasPeriod = (listing, query) => listing.pricePeriod === (query.pricePeriod ?? "month");

function isInBounds({ lat, lng }, [west, south, east, north]) {
  const isInLongitudes = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInLongitudes && lat >= south && lat <= north;
}

function hasWords({ title, description, district, address }, q) {
  const listingWords = [title, description, district, address].join(" ").split(" ");
  const terms = q.split(" ");
  const prefix = terms.pop();
  return (
    terms.every((term) => listingWords.includes(term)) &&
    listingWords.some((word) => word.startsWith(prefix))
  );
}

const PREDICATES = {
  city: (listing, { city }) => listing.city === city,
  radiusKm: (listing, query) => getDistanceKm(listing, query) <= query.radiusKm,
  bounds: (listing, { bounds }) => isInBounds(listing, bounds),
  q: (listing, { q }) => hasWords(listing, q),
  types: (listing, { types }) => types.includes(listing.type),
  amenities: (listing, { amenities }) =>
    amenities.every((name) => listing.amenities.includes(name)),
  priceMin: (listing, query) => hasPeriod(listing, query) && listing.price >= query.priceMin,
  priceMax: (listing, query) => hasPeriod(listing, query) && listing.price <= query.priceMax,
  sizeMin: (listing, { sizeMin }) => listing.sizeSqm >= sizeMin,
  sizeMax: (listing, { sizeMax }) => listing.sizeSqm <= sizeMax,
  capacityMin: (listing, { capacityMin }) => listing.capacity >= capacityMin,
  furnished: (listing, { furnished }) => listing.furnished === furnished,
  availableBy: (listing, { availableBy }) => listing.availableFrom <= availableBy,
};

function filterListings(listings, query) {
  const predicates = Object.keys(query).flatMap((name) => PREDICATES[name] ?? []);
  return listings.filter(
    (listing) =>
      listing.status === "verified" && predicates.every((matches) => matches(listing, query)),
  );
}

/** A number that ascends in the query's sort. Distances are in whole meters. */
function getSortValue(listing, query) {
  if (query.sort === "newest") return -listing.firstVerifiedAt;
  if (query.sort === "size") return -listing.sizeSqm;
  if (query.sort === "distance") return Math.round(getDistanceKm(listing, query) * 1000);
  return PERIODS_IN_SORT_ORDER.indexOf(listing.pricePeriod) * 1e6 + listing.price;
}

module.exports = { listingArbitrary, queryArbitrary, filterListings, getSortValue };
