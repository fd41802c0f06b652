export function buildProfile(overrides = {}) {
  return {
    id: "00000000-0000-4000-8000-000000000001",
    email: "maya@example.com",
    emailConfirmed: true,
    hasPassword: true,
    displayName: "Maya Chen",
    phone: null,
    formattedPhone: null,
    showPhone: false,
    role: "member",
    units: "metric",
    notificationSettings: { viewings: true, messages: true, listings: true, savedSearches: true },
    createdAt: "2027-01-01T12:00:00.000Z",
    ...overrides,
  };
}
