import { buildProfile } from "./profiles";

/** The response of an /auth route. The remaining options override its profile. */
export function buildSession({ credentialsRevoked, ...profileOverrides } = {}) {
  return { token: "new-token", profile: buildProfile(profileOverrides), credentialsRevoked };
}

export function buildNotification(overrides = {}) {
  return {
    id: "notification-1",
    category: "viewings",
    title: "Viewing accepted",
    body: "Daniel will show you the corner loft.",
    target: { type: "viewingRequest", id: "request-1" },
    createdAt: "2027-01-01T12:00:00.000Z",
    readAt: null,
    ...overrides,
  };
}
