const COMMON_FIELDS = {
  id: "listing-1",
  type: "team_office",
  title: "Corner loft with windows on two sides",
  price: 5200,
  pricePeriod: "month",
  district: "Flatiron",
  city: "New York, NY",
};
const SPACE_FIELDS = { sizeSqm: 68, capacity: 10, lat: 40.7411, lng: -73.9897 };
const ADDRESS_FIELDS = { address: "24 W 21st St, 4th floor", timeZone: "America/New_York" };

export function buildPhoto(id = "photo-1") {
  return { id, url: `/photos/${id}.jpg`, thumbnailUrl: `/photos/${id}-thumbnail.jpg` };
}

export function buildProvider(overrides = {}) {
  return {
    id: "provider-1",
    firstName: "Daniel",
    ratingCount: 0,
    ratingAverage: null,
    phone: null,
    ...overrides,
  };
}

/** A verified listing as a seeker receives it. */
export function buildListing(overrides = {}) {
  return {
    ...COMMON_FIELDS,
    ...SPACE_FIELDS,
    ...ADDRESS_FIELDS,
    providerId: "provider-1",
    status: "verified",
    revision: 1,
    description: "A bright fourth-floor corner with ten desks, a lounge and its own meeting table.",
    postalCode: "10010",
    deposit: null,
    minimumTermMonths: null,
    furnished: true,
    amenities: ["wifi", "kitchen"],
    availableFrom: "2020-01-01",
    photos: [buildPhoto()],
    createdAt: "2020-01-01T12:00:00.000Z",
    verifiedAt: "2020-01-02T12:00:00.000Z",
    provider: buildProvider(),
    allowedActions: ["save", "request_viewing", "chat", "report"],
    openViewingRequest: null,
    conversationId: null,
    ...overrides,
  };
}

export function buildListingCard(overrides = {}) {
  return {
    ...COMMON_FIELDS,
    ...SPACE_FIELDS,
    thumbnailUrl: buildPhoto().thumbnailUrl,
    priceBasis: "whole_space",
    pricePerPerson: 520,
    isNew: false,
    ...overrides,
  };
}

export function buildListingReference(overrides = {}) {
  return {
    ...COMMON_FIELDS,
    ...ADDRESS_FIELDS,
    thumbnailUrl: buildPhoto().thumbnailUrl,
    availability: "available",
    ...overrides,
  };
}
