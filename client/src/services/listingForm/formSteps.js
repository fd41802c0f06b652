/** The fields of each step, both in display order. */
const FIELD_NAMES_BY_STEP = {
  space: ["type", "title", "description", "size", "capacity"],
  location: ["address", "postalCode", "district", "externalId"],
  terms: ["price", "deposit", "minimumTermMonths", "availableFrom"],
  photos: ["photos"],
  review: [],
};

export const STEPS = Object.keys(FIELD_NAMES_BY_STEP);

/** Returns the fields of `step` that have an entry in `errors`. */
export function findInvalidFieldNames(step, errors) {
  return FIELD_NAMES_BY_STEP[step].filter((name) => name in errors);
}

export function findInvalidStep(errors, steps = STEPS) {
  return steps.find((step) => findInvalidFieldNames(step, errors).length > 0);
}
