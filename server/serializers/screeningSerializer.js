const { getCheckStatus, isScreeningComplete, SCREENING_FIELDS } = require("../domain/screening");

/** For the check's owner and moderators. */
function serializeCheck(check) {
  return {
    id: check.id,
    userId: check.userId,
    status: check.status,
    consentAt: check.consentAt,
    reviewedAt: check.reviewedAt,
    note: check.note,
    documentType: check.documentPath ? check.documentType : null,
  };
}

/** For a provider who has the seeker's consent. */
function serializeScreeningSummary({ screeningProfile, latestCheck }) {
  const entries = SCREENING_FIELDS.map((field) => [field, screeningProfile?.[field] ?? null]);
  return { ...Object.fromEntries(entries), checkStatus: getCheckStatus(latestCheck) };
}

function serializeOwnScreening({ screeningProfile, latestCheck }) {
  return {
    ...serializeScreeningSummary({ screeningProfile, latestCheck }),
    complete: isScreeningComplete(screeningProfile),
    updatedAt: screeningProfile?.updatedAt ?? null,
    check: latestCheck && serializeCheck(latestCheck),
  };
}

module.exports = { serializeCheck, serializeOwnScreening, serializeScreeningSummary };
