const fc = require("fast-check");
const { schemas } = require("../../config/contract");
const { canTransitionViewing, getViewingStatus } = require("../../domain/viewingStatus");

const STATUSES = schemas.ViewingStatus.enum;
const ACTORS = ["seeker", "provider", "system", "clock"];
const NOW = new Date("2027-01-09T12:00:00Z");

describe("canTransitionViewing", () => {
  test.each([
    ["seeker", "pending", ["cancelled"]],
    ["seeker", "accepted", ["cancelled"]],
    ["provider", "pending", ["accepted", "declined"]],
    ["provider", "accepted", ["cancelled"]],
  ])("a %s can move a %s request to %j only", (actor, from, expectedStatuses) => {
    const statuses = STATUSES.filter((to) => canTransitionViewing({ from, to, actor }));

    expect(statuses).toEqual(expectedStatuses);
  });

  test("no sequence of transitions returns to an earlier status", () => {
    const attempt = fc.record({
      to: fc.constantFrom(...STATUSES),
      actor: fc.constantFrom(...ACTORS),
    });

    fc.assert(
      fc.property(fc.array(attempt, { minLength: 50 }), (attempts) => {
        const history = ["pending"];
        for (const { to, actor } of attempts) {
          if (canTransitionViewing({ from: history.at(-1), to, actor })) history.push(to);
        }
        return new Set(history).size === history.length;
      }),
      { seed: 1 },
    );
  });
});

describe("getViewingStatus", () => {
  test.each([
    ["pending", "expired"],
    ["accepted", "completed"],
    ["declined", "declined"],
    ["cancelled", "cancelled"],
  ])("a %s request is %s at closesAt", (status, expectedStatus) => {
    expect(getViewingStatus({ status, closesAt: NOW }, NOW)).toBe(expectedStatus);
  });

  test.each(["pending", "accepted"])("a %s request is unchanged before closesAt", (status) => {
    const closesAt = new Date(NOW.getTime() + 1);

    expect(getViewingStatus({ status, closesAt }, NOW)).toBe(status);
  });
});
