import { buildListing } from "./listings";

const ACTIONS_BY_STATUS = {
  draft: ["edit", "submit", "archive", "duplicate", "delete"],
  pending: ["edit", "archive", "duplicate"],
  verified: ["edit", "archive", "duplicate"],
  rejected: ["edit", "submit", "archive", "duplicate"],
  archived: ["edit", "relist", "duplicate"],
};

/** A complete listing as its provider receives it, by default verified. */
export function buildOwnListing({ status = "verified", ...overrides } = {}) {
  return buildListing({
    status,
    allowedActions: ACTIONS_BY_STATUS[status],
    externalId: null,
    rejectReason: null,
    submittedAt: status === "draft" ? null : new Date().toISOString(),
    ...(status !== "verified" && { verifiedAt: null }),
    submitErrors: {},
    statistics: { saveCount: 0, chatCount: 0, requestCount: 0 },
    ...overrides,
  });
}

export function buildStatusCounts(listings) {
  const counts = { draft: 0, pending: 0, verified: 0, rejected: 0, archived: 0 };
  for (const { status } of listings) counts[status] += 1;
  return counts;
}
