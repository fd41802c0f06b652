import { buildListing } from "./listings";

const INSTANT = "2027-01-04T15:00:00.000Z";

export function buildAccountStanding(overrides = {}) {
  return {
    id: "provider-1",
    displayName: "Daniel Reyes",
    status: "active",
    createdAt: INSTANT,
    emailConfirmed: true,
    verifiedListingCount: 4,
    openReportCount: 0,
    upheldReportCount: 0,
    ...overrides,
  };
}

export function buildAuditEvent(overrides = {}) {
  return {
    id: "1",
    action: "listing_rejected",
    itemId: "listing-1",
    actorId: "moderator-1",
    actorName: "Morgan Lee",
    revision: 1,
    reason: "Move the pin.",
    createdAt: INSTANT,
    ...overrides,
  };
}

/** By default, no indicator is flagged. */
export function buildRiskIndicators(overrides = {}) {
  return {
    price: { flagged: false, unit: "sqm", unitPrice: 76, medianUnitPrice: 88, comparableCount: 24 },
    photos: { flagged: false, matches: [] },
    pin: { flagged: false, distanceKm: 0.4 },
    rejections: { flagged: false, rejectionCount: 0, latestRejections: [] },
    ...overrides,
  };
}

export function buildListingChanges(overrides = {}) {
  return {
    previousValues: {},
    addedPhotos: [],
    removedPhotos: [],
    photosReordered: false,
    ...overrides,
  };
}

export function buildQueuePosition(overrides = {}) {
  return { position: 1, itemCount: 14, nextItemId: null, ...overrides };
}

export function buildAccountReview(overrides = {}) {
  return {
    account: buildAccountStanding(),
    history: [],
    allowedActions: ["suspend"],
    ...overrides,
  };
}

export function buildListingReview(overrides = {}) {
  return buildAccountReview({
    listing: buildListing({
      id: "listing-1",
      status: "pending",
      revision: 3,
      submittedAt: INSTANT,
    }),
    changes: null,
    riskIndicators: buildRiskIndicators(),
    queue: buildQueuePosition(),
    allowedActions: ["verify", "reject"],
    ...overrides,
  });
}

export function buildCheckReview(checkOverrides = {}) {
  return buildAccountReview({
    check: {
      id: "check-1",
      status: "submitted",
      consentAt: INSTANT,
      reviewedAt: null,
      note: null,
      documentType: "application/pdf",
      ...checkOverrides,
    },
    failedCheckCount: 0,
    queue: buildQueuePosition(),
    allowedActions: ["verify", "reject"],
  });
}

export function buildReport(overrides = {}) {
  return {
    id: "report-1",
    targetType: "user",
    targetId: "provider-1",
    reason: "scam",
    details: null,
    status: "open",
    createdAt: INSTANT,
    resolvedAt: null,
    ...overrides,
  };
}

export function buildReportReview(overrides = {}) {
  return buildAccountReview({
    report: buildReport(),
    reporterName: "Maya Chen",
    listing: null,
    messages: [],
    queue: buildQueuePosition(),
    allowedActions: ["resolve", "suspend"],
    ...overrides,
  });
}

export function buildQueuedListing(overrides = {}) {
  return {
    itemType: "listing",
    id: "listing-1",
    submittedAt: INSTANT,
    revision: 3,
    title: "Corner loft",
    thumbnailUrl: null,
    price: 5200,
    pricePeriod: "month",
    city: "New York, NY",
    edited: false,
    ...overrides,
  };
}
