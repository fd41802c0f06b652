/**
 * @typedef {object} SeedListing
 * @property {string} providerName A key of the seed's accounts.
 * @property {string} status
 * @property {number} ageHours
 * @property {number} [availableInDays]
 * @property {object} input A ListingInput.
 */

const FLATIRON_BUILDING = {
  district: "Flatiron",
  postalCode: "10010",
  lat: 40.7407,
  lng: -73.9924,
  furnished: true,
  amenities: [
    "wifi",
    "pet_friendly",
    "kitchen",
    "meeting_rooms",
    "access_24_7",
    "natural_light",
    "bike_storage",
    "cleaning",
  ],
};

function defineListing(status, ageHours, { availableInDays, ...input }) {
  return {
    providerName: "daniel",
    status,
    ageHours,
    availableInDays,
    input: { ...FLATIRON_BUILDING, ...input },
  };
}

/**
 * The provider login's listings, in every status. The seed's viewings and chats refer to them.
 * @type {Record<string, SeedListing>}
 */
const FEATURED_LISTINGS = {
  cornerLoft: defineListing("verified", 5, {
    type: "team_office",
    title: "Corner loft with windows on two sides",
    description:
      "A bright fourth-floor corner with ten desks, a lounge and its own meeting table. Cleaning " +
      "and internet are included.\n\nThe windows face south and west, and they open. Dogs are " +
      "welcome, there is a bike room in the basement, and the subway is two blocks away.",
    address: "24 W 21st St, 4th floor",
    price: 5200,
    deposit: 5200,
    minimumTermMonths: 6,
    sizeSqm: 68,
    capacity: 10,
    availableInDays: 23,
  }),
  glassOffice: defineListing("verified", 400, {
    type: "private_office",
    title: "Glass office beside the lounge",
    description:
      "Eight desks behind double glazing, steps from the shared lounge and kitchen. Power and internet are included.",
    address: "24 W 21st St, 3rd floor",
    amenities: ["wifi", "pet_friendly", "kitchen", "coffee", "phone_booths", "printing"],
    price: 3840,
    deposit: 7680,
    minimumTermMonths: 12,
    sizeSqm: 42,
    capacity: 8,
  }),
  quietRoom: defineListing("verified", 620, {
    type: "private_office",
    title: "Quiet room for six",
    description:
      "A calm room at the back of the building, facing the courtyard. Good for work that needs focus.",
    address: "24 W 21st St, 5th floor",
    price: 3300,
    minimumTermMonths: 3,
    sizeSqm: 31,
    capacity: 6,
  }),
  unionSquareSuite: defineListing("verified", 700, {
    type: "team_office",
    title: "Furnished suite near Union Square",
    description: "Twelve desks, a boardroom and a private kitchenette, half a block from the park.",
    address: "41 E 17th St, Suite 600",
    district: "Union Square",
    postalCode: "10003",
    lat: 40.7353,
    lng: -73.9895,
    price: 6400,
    sizeSqm: 72,
    capacity: 12,
  }),
  windowDesk: defineListing("pending", 2, {
    type: "desk",
    title: "Window desk",
    description:
      "One desk at the best window on the floor, with a monitor and a locker. Book it by the day.",
    address: "24 W 21st St, 3rd floor",
    price: 45,
    pricePeriod: "day",
    sizeSqm: 4,
    capacity: 1,
  }),
  emptyStudio: defineListing("rejected", 4, {
    type: "studio",
    title: "Empty studio, 2B",
    description: "A freshly painted, unfurnished studio with wood floors. Bring your own setup.",
    address: "155 W 29th St, Unit 2B",
    district: "Chelsea",
    postalCode: "10001",
    furnished: false,
    price: 1900,
    sizeSqm: 28,
    capacity: 3,
  }),
  draftRoom: defineListing("draft", 30, {
    type: "private_office",
    title: "Room 3C",
    description: "A compact office for four, next to the phone booths and the kitchen.",
    address: "24 W 21st St, 3rd floor",
    sizeSqm: 20,
    capacity: 4,
  }),
};

module.exports = { FEATURED_LISTINGS };
