const { buildDeepLink } = require("../domain/deepLinks");
const { AMENITY_LABELS, TYPE_LABELS, formatPrice } = require("../domain/listingLabels");
const { getLocalDate } = require("../domain/listingLocation");
const { buildPhotoUrl } = require("./photoSerializer");

const SQUARE_FEET_PER_SQUARE_METER = 10.7639;

// A web visitor has no units setting, so the page shows both.
function formatSize(sizeSqm, locale) {
  const formatArea = (area) => area.toLocaleString(locale, { maximumFractionDigits: 0 });
  const squareFeet = formatArea(sizeSqm * SQUARE_FEET_PER_SQUARE_METER);
  return `${formatArea(sizeSqm)} m² (${squareFeet}\u00a0sq\u00a0ft)`;
}

function formatAvailability({ availableFrom, timeZone }, locale, now) {
  if (availableFrom <= getLocalDate(now, timeZone)) return "Now";
  return new Date(availableFrom).toLocaleDateString(locale, {
    dateStyle: "medium",
    timeZone: "UTC",
  });
}

function formatLocation({ district, city }) {
  return !district || city.startsWith(`${district},`) ? city : `${district}, ${city}`;
}

/**
 * Builds the locals of views/share.ejs. The page is public, so it has nothing about the provider.
 * @param {object} listing A verified listing.
 * @param {{publicUrl: string, locale: string, currency: string}} config
 * @param {Date} now
 */
function serializeSharePage(listing, config, now) {
  const { id, title, capacity } = listing;
  const photoUrl = buildPhotoUrl(listing.verifiedVersion.photos[0].path);
  const price = formatPrice(listing, config);
  const location = formatLocation(listing);
  const facts = {
    Type: TYPE_LABELS[listing.type],
    "Room for": capacity === 1 ? "1 person" : `${capacity} people`,
    Size: formatSize(listing.sizeSqm, config.locale),
    Available: formatAvailability(listing, config.locale, now),
    Furnished: listing.furnished ? "Yes" : "No",
  };
  const summary = [`${price.amount} ${price.unit}`, facts.Type, facts["Room for"], location];

  return {
    title,
    description: listing.description,
    photoUrl,
    price,
    location,
    facts,
    amenities: listing.amenities.map((amenity) => AMENITY_LABELS[amenity]),
    deepLink: buildDeepLink({ type: "listing", id }),
    openGraph: {
      type: "website",
      site_name: "Floorlark",
      title,
      description: summary.join(" · "),
      url: `${config.publicUrl}/share/${id}`,
      image: `${config.publicUrl}${photoUrl}`,
    },
  };
}

module.exports = { serializeSharePage };
