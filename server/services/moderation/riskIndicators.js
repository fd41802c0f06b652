const { schemas } = require("../../config/contract");
const { calculateDistanceKm } = require("../../domain/geo");
const { isPricedPerPerson } = require("../../domain/listingContent");
const { MIN_COMPARABLE_COUNT, assessPrice } = require("../../domain/priceIndicator");
const { resolvePostalCode } = require("../places/postalCodes");
const { listAuditEvents } = require("./auditLog");
const { findPhotoMatches } = require("./photoMatches");

const FAR_PIN_DISTANCE_KM = schemas.ListingInput.properties.lat["x-warning-distance-km"];
const SHOWN_REJECTION_COUNT = 3;

// The newest listings of each type stand for the market, so a large city costs no more than a small
// one. The provider's own listings are left out, since they could pull the median down.
const FIND_COMPARABLES_SQL = `
  SELECT price, size_sqm AS "sizeSqm"
  FROM unnest($1::text[]) comparable_type, LATERAL (
    SELECT price, size_sqm FROM listings
    WHERE status = 'verified' AND type = comparable_type AND city = $2 AND price_period = $3
      AND provider_id <> $4
    ORDER BY first_verified_at DESC
    LIMIT 100
  ) newest`;

async function findComparables(context, { type, city, pricePeriod, providerId }) {
  const findByTypes = (types) =>
    context.queryPrepared(FIND_COMPARABLES_SQL, [types, city, pricePeriod, providerId]);

  const sameTypeListings = await findByTypes([type]);
  if (sameTypeListings.length >= MIN_COMPARABLE_COUNT) return sameTypeListings;

  const hasSamePriceBasis = (otherType) => isPricedPerPerson(otherType) === isPricedPerPerson(type);
  return findByTypes(schemas.ListingType.enum.filter(hasSamePriceBasis));
}

async function getPriceIndicator(context, listing) {
  if ([listing.type, listing.city, listing.price, listing.sizeSqm].includes(null)) return null;
  return assessPrice(listing, await findComparables(context, listing));
}

async function getPhotoIndicator(context, listing) {
  const matches = await findPhotoMatches(context, listing);
  return { flagged: matches.length > 0, matches };
}

async function getPinIndicator(context, listing) {
  if (listing.postalCode === null || listing.lat === null) return null;
  const place = await resolvePostalCode(context, listing.postalCode);
  if (!place) return null;

  const distanceKm = calculateDistanceKm(listing, place);
  return { flagged: distanceKm > FAR_PIN_DISTANCE_KM, distanceKm };
}

async function getRejectionIndicator(context, { providerId }) {
  const where = { subjectUserId: providerId, action: ["listing_rejected", "listing_taken_down"] };
  const rejectionCount = await context.models.AuditEvent.count({ where });
  const flagged = rejectionCount > 0;
  const latestRejections = flagged
    ? await listAuditEvents(context, where, SHOWN_REJECTION_COUNT)
    : [];
  return { flagged, rejectionCount, latestRejections };
}

/**
 * Collects the evidence that a moderator weighs. No decision depends on it.
 *
 * @param {import("../../context").Context} context
 * @param {object} listing With `photos` loaded.
 * @returns {Promise<{price: object | null, photos: object, pin: object | null, rejections: object}>}
 *   An indicator is null when the listing lacks a field that it needs.
 */
async function getRiskIndicators(context, listing) {
  const [price, photos, pin, rejections] = await Promise.all([
    getPriceIndicator(context, listing),
    getPhotoIndicator(context, listing),
    getPinIndicator(context, listing),
    getRejectionIndicator(context, listing),
  ]);
  return { price, photos, pin, rejections };
}

module.exports = { getRiskIndicators };
