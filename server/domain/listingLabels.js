const { isPricedPerPerson } = require("./listingContent");

const TYPE_LABELS = {
  private_office: "Private office",
  team_office: "Team office",
  desk: "Desk",
  desk_sublet: "Desk sublet",
  coworking: "Co-working",
  studio: "Studio",
  other: "Other",
};

const AMENITY_LABELS = {
  wifi: "Wi-Fi",
  pet_friendly: "Pet friendly",
  meeting_rooms: "Meeting rooms",
  phone_booths: "Phone booths",
  kitchen: "Kitchen",
  coffee: "Coffee",
  printing: "Printing",
  reception: "Reception",
  mail_handling: "Mail handling",
  access_24_7: "24/7 access",
  air_conditioning: "Air conditioning",
  natural_light: "Natural light",
  parking: "Parking",
  bike_storage: "Bike storage",
  showers: "Showers",
  wheelchair_accessible: "Wheelchair accessible",
  outdoor_space: "Outdoor space",
  cleaning: "Cleaning",
};

/**
 * Words a price for web pages and mail: "$450" and "per person / month".
 * @param {{price: number, pricePeriod: string, type: string}} listing
 * @param {{locale: string, currency: string}} market
 * @returns {{amount: string, unit: string}}
 */
function formatPrice({ price, pricePeriod, type }, { locale, currency }) {
  const options = { style: "currency", currency, trailingZeroDisplay: "stripIfInteger" };
  return {
    amount: price.toLocaleString(locale, options),
    unit: `${isPricedPerPerson(type) ? "per person " : ""}/ ${pricePeriod}`,
  };
}

module.exports = { TYPE_LABELS, AMENITY_LABELS, formatPrice };
