import { HOUR_MS } from "../../src/utils/dates";
import { calculateRefetchDelay } from "../../src/utils/viewingTiming";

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
