import { buildListingCard, buildListingReference } from "./listings";

/** `listing` holds overrides for both the reference and the card. */
export function buildFavourite({ listing = {}, availability = "available", ...overrides } = {}) {
  return {
    listing: buildListingReference({ ...listing, availability }),
    card: availability === "available" ? buildListingCard(listing) : null,
    note: null,
    priceChange: null,
    createdAt: "2027-01-01T12:00:00.000Z",
    ...overrides,
  };
}

/** Returns the API routes that list `favourites`. */
export function buildFavouriteRoutes(favourites) {
  return {
    "GET /favourites": { items: favourites, nextCursor: null },
    "GET /favourites/ids": { listingIds: favourites.map(({ listing }) => listing.id) },
  };
}

export function buildSavedSearch(overrides = {}) {
  return {
    id: "search-1",
    name: "Room for the team",
    filter: { city: "New York, NY", capacityMin: 8, amenities: ["pet_friendly"] },
    placeLabel: null,
    muted: false,
    newMatchCount: 0,
    createdAt: "2027-01-01T12:00:00.000Z",
    ...overrides,
  };
}
