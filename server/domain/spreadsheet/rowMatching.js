const { isDeepStrictEqual } = require("node:util");
const { groupBy } = require("../groupBy");

function hasIdentifier(input) {
  return Boolean(input.id || input.externalId);
}

function hasSameValues(listing, content, fieldNames) {
  return fieldNames.every((name) => isDeepStrictEqual(listing[name], content[name]));
}

/**
 * Matches the rows of one file to a provider's listings. Call its functions in row order: each
 * listing and each externalId goes to the first row that names it.
 * @param {object[]} listings
 */
function createRowMatcher(listings) {
  const listingsById = new Map(listings.map((listing) => [listing.id, listing]));
  const listingsByExternalId = new Map(listings.map((listing) => [listing.externalId, listing]));
  const listingsByTitle = groupBy(listings, (listing) => listing.title);
  const matchedListings = new Set();
  const seenExternalIds = new Set();

  /** @returns {{listing?: object, error?: {field: string, code: string}}} Neither for a new one. */
  function matchByIdentifier({ id, externalId }) {
    const externalIdOwner = externalId ? listingsByExternalId.get(externalId) : undefined;
    const listing = id ? listingsById.get(id.toLowerCase()) : externalIdOwner;
    if (id && !listing) return { error: { field: "id", code: "unknown_id" } };
    if (matchedListings.has(listing) || seenExternalIds.has(externalId)) {
      return { error: { field: externalId ? "externalId" : "id", code: "duplicate_row" } };
    }
    if (externalIdOwner && externalIdOwner !== listing) {
      return { listing, error: { field: "externalId", code: "duplicate" } };
    }
    if (listing) matchedListings.add(listing);
    if (externalId) seenExternalIds.add(externalId);
    return { listing };
  }

  /**
   * A row without an identifier never updates a listing. It matches one that has all its values,
   * and is ambiguous if one has its title and address but differs otherwise.
   * @param {object} content The non-empty fields of the row, in their stored form.
   */
  function matchByContent(content) {
    const { title = null, address = null } = content;
    const candidates = (listingsByTitle.get(title) ?? []).filter(
      (listing) => listing.address === address && !matchedListings.has(listing),
    );
    const fieldNames = Object.keys(content);
    const listing = candidates.find((candidate) => hasSameValues(candidate, content, fieldNames));
    if (listing) matchedListings.add(listing);
    return listing || candidates.length === 0
      ? { listing }
      : { error: { field: null, code: "similar_listing" } };
  }

  return { matchByIdentifier, matchByContent };
}

module.exports = { hasIdentifier, createRowMatcher };
