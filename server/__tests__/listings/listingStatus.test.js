const fc = require("fast-check");
const { ConflictError } = require("../../domain/errors");
const {
  TRANSITIONS,
  getAvailability,
  getNextListingStatus,
  getProviderActions,
} = require("../../domain/listingStatus");

/** Applies each allowed transition to a draft, and returns the steps that were taken. */
function applyTransitions(transitions) {
  const steps = [];
  let status = "draft";
  for (const transition of transitions) {
    if (!TRANSITIONS[transition].from.includes(status)) continue;
    const nextStatus = getNextListingStatus(status, transition);
    steps.push({ from: status, transition, to: nextStatus });
    status = nextStatus;
  }
  return steps;
}

test("a listing becomes verified only by verifying a pending one", () => {
  const transitionSequences = fc.array(fc.constantFrom(...Object.keys(TRANSITIONS)), {
    size: "medium",
  });

  fc.assert(
    fc.property(transitionSequences, (transitions) =>
      applyTransitions(transitions)
        .filter((step) => step.to === "verified")
        .every((step) => step.from === "pending" && step.transition === "verify"),
    ),
    { seed: 1 },
  );
});

test("a transition from another status is a conflict", () => {
  expect(() => getNextListingStatus("draft", "verify")).toThrow(ConflictError);
});

test.each([
  ["draft", ["edit", "submit", "archive", "duplicate", "delete"]],
  ["pending", ["edit", "archive", "duplicate"]],
  ["verified", ["edit", "archive", "duplicate"]],
  ["rejected", ["edit", "submit", "archive", "duplicate"]],
  ["archived", ["edit", "relist", "duplicate"]],
])("the provider of a %s listing may %j", (status, expectedActions) => {
  expect(getProviderActions(status)).toEqual(expectedActions);
});

test.each([
  ["verified", "available"],
  ["pending", "updating"],
  ["rejected", "unavailable"],
  ["archived", "unavailable"],
])("a reference to a %s listing is %s", (status, expectedAvailability) => {
  expect(getAvailability(status)).toBe(expectedAvailability);
});
