const {
  calculateExpiryTime,
  calculateReminderTime,
  findSlotError,
} = require("../../domain/viewingSlots");

const NOW = new Date("2027-01-09T12:00:00Z");
const addHours = (hourCount) => new Date(NOW.getTime() + hourCount * 3_600_000);

describe("findSlotError", () => {
  test.each([
    ["exactly 2 hours ahead", [2], null],
    ["exactly 60 days ahead", [60 * 24], null],
    ["just under 2 hours ahead", [1.99], "slot_too_soon"],
    ["in the past", [24, -1], "slot_too_soon"],
    ["just over 60 days ahead", [60 * 24 + 0.01], "slot_too_far"],
    ["given twice", [24, 48, 24], "slot_duplicate"],
  ])("a slot %s", (_name, hourCounts, expectedCode) => {
    expect(findSlotError(hourCounts.map(addHours), NOW)).toBe(expectedCode);
  });
});

describe("calculateExpiryTime", () => {
  test("is the last slot when that is within 7 days", () => {
    const slots = [addHours(48), addHours(24)];

    expect(calculateExpiryTime({ slots, createdAt: NOW })).toEqual(addHours(48));
  });

  test("is 7 days after creation when a slot is later", () => {
    const slots = [addHours(24), addHours(30 * 24)];

    expect(calculateExpiryTime({ slots, createdAt: NOW })).toEqual(addHours(7 * 24));
  });
});

describe("calculateReminderTime", () => {
  test("is a day before the viewing", () => {
    expect(calculateReminderTime(addHours(72), NOW)).toEqual(addHours(48));
  });

  test("is an hour before a viewing that is less than a day away", () => {
    expect(calculateReminderTime(addHours(5), NOW)).toEqual(addHours(4));
  });

  test("is null for a viewing that is less than an hour away", () => {
    expect(calculateReminderTime(addHours(0.5), NOW)).toBeNull();
  });
});
