export function buildSearchSummary(overrides = {}) {
  return {
    listingCount: 1,
    bounds: [-74.02, 40.7, -73.95, 40.78],
    isAreaEmpty: false,
    relaxations: [],
    ...overrides,
  };
}

export function buildMapPin(overrides = {}) {
  return {
    id: "listing-1",
    lat: 40.74,
    lng: -73.99,
    price: 5200,
    pricePeriod: "month",
    ...overrides,
  };
}

export function buildPlace(overrides = {}) {
  return {
    kind: "city",
    label: "Portland, ME",
    city: "Portland, ME",
    placeName: "Portland",
    postalCode: "04101",
    lat: 43.66,
    lng: -70.26,
    ...overrides,
  };
}

export function buildCity(overrides = {}) {
  return { city: "New York, NY", lat: 40.71, lng: -74.01, listingCount: 128, ...overrides };
}
