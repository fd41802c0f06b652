import { HOUR_MS } from "../../src/utils/dates";
import { calculateRefetchDelay, formatCountdown } from "../../src/utils/viewingTiming";

const NOW = Date.parse("2027-01-01T00:00Z");

describe("calculateRefetchDelay", () => {
  test("is false when no request is open", () => {
    expect(calculateRefetchDelay([], NOW)).toBe(false);
  });

  test("ends a second after the earliest closing time", () => {
    expect(calculateRefetchDelay(["2027-01-01T00:05Z", "2027-01-01T00:01Z"], NOW)).toBe(61_000);
  });

  test("is at most an hour", () => {
    expect(calculateRefetchDelay(["2027-03-01T00:00Z"], NOW)).toBe(HOUR_MS);
  });

  test("polls slowly when the device's clock is ahead of the server's", () => {
    expect(calculateRefetchDelay(["2026-12-31T23:00Z"], NOW)).toBe(15_000);
  });
});

describe("formatCountdown", () => {
  test.each([
    ["2027-01-07T23:00Z", "6 days"],
    ["2027-01-02T00:00Z", "1 day"],
    ["2027-01-01T23:59Z", "23 hours"],
    ["2027-01-01T00:45Z", "45 minutes"],
    ["2026-12-31T23:59Z", "1 minute"],
  ])("until %s is %s", (instant, expectedText) => {
    expect(formatCountdown(instant, NOW)).toBe(expectedText);
  });
});
