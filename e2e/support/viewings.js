const HOUR_MS = 3_600_000;

const COMPLETE_SCREENING = {
  companyName: "Fieldnote Studio",
  jobTitle: "Founder",
  teamSize: 8,
  intendedUse: "Design work and client meetings",
  moveInDate: "2099-03-01",
  monthlyBudget: 5500,
  referencesCount: 2,
};

function completeScreening(seeker, overrides = {}) {
  return seeker.api.put("/screening", { ...COMPLETE_SCREENING, ...overrides });
}

/** Returns the first whole hour that is at least `hourCount` hours ahead. */
function buildSlot(hourCount) {
  return new Date((Math.ceil(Date.now() / HOUR_MS) + hourCount) * HOUR_MS);
}

/** Sends a request through the API. The seeker's screening profile must be complete. */
function requestViewing(seeker, listing, overrides = {}) {
  const input = { listingId: listing.id, slots: [buildSlot(48)], teamSize: 8, ...overrides };
  return seeker.api.post("/viewings", input);
}

module.exports = { buildSlot, completeScreening, requestViewing };
