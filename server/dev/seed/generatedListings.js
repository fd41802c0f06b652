const { schemas } = require("../../config/contract");
const { isPricedPerPerson } = require("../../domain/listingContent");
const { CITIES } = require("./cities");
const { BUILDING_SENTENCES, CLOSING_SENTENCES, TEMPLATES } = require("./listingTemplates");
const { createRandom } = require("./random");

const TYPE_SEQUENCE = [
  ...["team_office", "private_office", "coworking", "studio", "desk", "private_office"],
  ...["team_office", "desk_sublet", "coworking", "private_office", "other"],
];
const PROVIDER_NAMES = ["priya", "marcus", "elena", "tom", "grace"];
// By index in the status cycle. These indexes give each pending listing a different type.
const UNVERIFIED_STATUSES = {
  14: "pending",
  20: "archived",
  26: "pending",
  37: "rejected",
  44: "draft",
};
const STATUS_CYCLE_LENGTH = 48;
const PERIOD_PRICE_FACTORS = { month: 1, day: 1 / 11, hour: 1 / 50 };
const PIN_SPREAD_DEGREES = 0.003;

function generatePrice(random, city, { type, capacity, pricePeriod }) {
  const seatCount = isPricedPerPerson(type) ? 1 : capacity;
  const monthlyPrice = city.monthlyDeskPrice * TEMPLATES[type].priceFactor * seatCount;
  const price = monthlyPrice * PERIOD_PRICE_FACTORS[pricePeriod] * random.nextNumber(0.8, 1.25);
  const step = price > 1000 ? 50 : 5;
  return Math.round(price / step) * step;
}

function generateLocation(random, city, indexInCity) {
  const outerNeighborhood = city.outerNeighborhoods[city.listingCount - 1 - indexInCity];
  const neighborhoods = outerNeighborhood ? [outerNeighborhood] : city.centralNeighborhoods;
  const { district, postalCode, lat, lng, street } = random.pickItem(neighborhoods);
  const addOffset = (degrees) =>
    Number((degrees + random.nextNumber(-PIN_SPREAD_DEGREES, PIN_SPREAD_DEGREES)).toFixed(5));
  const address = `${random.nextInteger(12, 480)} ${street}, Suite ${random.nextInteger(2, 9)}00`;
  return { district, postalCode, address, lat: addOffset(lat), lng: addOffset(lng) };
}

function generateInput(random, city, { type, titleIndex, indexInCity }) {
  const template = TEMPLATES[type];
  const location = generateLocation(random, city, indexInCity);
  const capacity = random.nextInteger(...template.capacityRange);
  const pricePeriod = random.pickItem(template.pricePeriods);
  const price = generatePrice(random, city, { type, capacity, pricePeriod });
  const isLease = pricePeriod === "month" && !isPricedPerPerson(type);
  const sentences = [template.openings, BUILDING_SENTENCES, CLOSING_SENTENCES].map(random.pickItem);
  return {
    ...location,
    type,
    title: template.titles[titleIndex % template.titles.length]
      .replace("{district}", location.district)
      .replace("{capacity}", capacity),
    description: sentences.join(" "),
    capacity,
    sizeSqm: Math.round(capacity * template.sqmPerPerson * random.nextNumber(0.85, 1.2)),
    price,
    pricePeriod,
    deposit: isLease ? price : null,
    minimumTermMonths: isLease ? random.pickItem([1, 3, 6, 12]) : null,
    furnished: !isLease || random.nextBoolean(0.88),
    amenities: schemas.Amenity.enum.filter((name) => name === "wifi" || random.nextBoolean(0.42)),
  };
}

/**
 * Generates the same listings on every run.
 * @returns {import("./featuredListings").SeedListing[]}
 */
function generateListings() {
  const random = createRandom(20270109);
  const titleIndexes = Object.fromEntries(TYPE_SEQUENCE.map((type) => [type, 0]));
  const cities = Object.values(CITIES).flatMap((city) => Array(city.listingCount).fill(city));

  return cities.map((city, index) => {
    const type = TYPE_SEQUENCE[index % TYPE_SEQUENCE.length];
    const indexInCity = index - cities.indexOf(city);
    const status = UNVERIFIED_STATUSES[index % STATUS_CYCLE_LENGTH] ?? "verified";
    // A pending listing has waited in the queue for hours, not for days.
    const ageStepHours = status === "pending" ? 0.5 : 11;
    return {
      providerName: random.pickItem(PROVIDER_NAMES),
      status,
      ageHours: 6 + indexInCity * ageStepHours + random.nextNumber(0, 4),
      availableInDays: random.pickItem([0, 0, 0, 14, 30, 45]),
      input: generateInput(random, city, { type, titleIndex: titleIndexes[type]++, indexInCity }),
    };
  });
}

module.exports = { generateListings };
