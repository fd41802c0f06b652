import { HOUR_MS } from "../../src/utils/dates";
import { buildListingReference } from "./listings";

const SCREENING_VALUES = {
  companyName: "Fieldnote Studio",
  jobTitle: "Founder",
  teamSize: 8,
  intendedUse: "Design work and client meetings",
  moveInDate: "2099-03-01",
  monthlyBudget: 5500,
  referencesCount: 2,
};

/** Monday at 10:00 AM and Tuesday at 2:30 PM in New York, in a year that no test run reaches. */
export const FUTURE_SLOTS = ["2099-01-12T15:00:00.000Z", "2099-01-13T19:30:00.000Z"];

export function buildFutureDate(hourCount) {
  return new Date(Date.now() + hourCount * HOUR_MS);
}

/** A body for PUT /screening that makes the profile complete. */
export function buildScreeningInput(overrides = {}) {
  return { ...SCREENING_VALUES, ...overrides };
}

export function buildScreeningSummary(overrides = {}) {
  return { ...SCREENING_VALUES, checkStatus: "not_started", ...overrides };
}

export function buildScreeningProfile(overrides = {}) {
  return { ...buildScreeningSummary(), complete: true, updatedAt: null, check: null, ...overrides };
}

export function buildEmptyScreeningProfile() {
  const emptyValues = Object.fromEntries(Object.keys(SCREENING_VALUES).map((name) => [name, null]));
  return buildScreeningProfile({ ...emptyValues, complete: false });
}

/** A pending request as its seeker receives it. */
export function buildViewing(overrides = {}) {
  return {
    id: "viewing-1",
    role: "seeker",
    status: "pending",
    listingId: "listing-1",
    listing: buildListingReference(),
    seekerId: "seeker-1",
    seeker: { id: "seeker-1", firstName: "Maya" },
    provider: { id: "provider-1", firstName: "Daniel", phone: null },
    slots: FUTURE_SLOTS,
    chosenSlot: null,
    overlappingSlots: [],
    teamSize: 8,
    message: "We are eight designers and one calm dog.",
    shareScreening: false,
    screening: null,
    checkRequestedAt: null,
    declineReason: null,
    cancelReason: null,
    cancelledBy: null,
    rating: null,
    createdAt: "2020-01-01T12:00:00.000Z",
    closesAt: FUTURE_SLOTS[1],
    allowedActions: ["cancel", "change_consent", "chat"],
    ...overrides,
  };
}

/** A pending request as its provider receives it. */
export function buildIncomingViewing(overrides = {}) {
  return buildViewing({
    role: "provider",
    allowedActions: ["accept", "decline", "request_check", "chat"],
    ...overrides,
  });
}

export function buildAcceptedViewing(overrides = {}) {
  return buildViewing({
    status: "accepted",
    chosenSlot: FUTURE_SLOTS[0],
    allowedActions: ["cancel", "add_to_calendar", "chat"],
    ...overrides,
  });
}

export function buildClosedViewing(overrides = {}) {
  return buildViewing({ status: "expired", allowedActions: ["chat"], ...overrides });
}

export function buildViewingPage(...items) {
  return { items, nextCursor: null };
}
