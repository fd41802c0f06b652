const SCREENING_FIELDS = [
  "companyName",
  "jobTitle",
  "teamSize",
  "intendedUse",
  "moveInDate",
  "monthlyBudget",
  "referencesCount",
];

function isScreeningComplete(screeningProfile) {
  return (
    screeningProfile !== null && SCREENING_FIELDS.every((field) => screeningProfile[field] !== null)
  );
}

function getCheckStatus(latestCheck) {
  return latestCheck?.status ?? "not_started";
}

function canSubmitCheck(latestCheck) {
  return ["not_started", "failed"].includes(getCheckStatus(latestCheck));
}

module.exports = { SCREENING_FIELDS, canSubmitCheck, getCheckStatus, isScreeningComplete };
