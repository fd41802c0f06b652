import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import {
  DAY_MS,
  formatAvailability,
  formatCalendarDate,
  formatDay,
  formatRelativeTime,
  HOUR_MS,
  MINUTE_MS,
} from "../../src/utils/dates";

const NOW = new Date(2027, 0, 9, 12);

// A process reads its time zone once, so each zone needs its own.
function evaluateInTimeZone(timeZone, expression) {
  const moduleSource = readFileSync(require.resolve("../../src/utils/dates"), "utf8");
  return execFileSync(process.execPath, ["--input-type=module"], {
    input: `${moduleSource}; process.stdout.write(${expression});`,
    env: { TZ: timeZone },
    encoding: "utf8",
  });
}

test.each(["America/Los_Angeles", "Pacific/Auckland"])(
  "a calendar date keeps its day in %s",
  (timeZone) => {
    expect(evaluateInTimeZone(timeZone, 'formatLongCalendarDate("2027-03-01")')).toBe(
      "March 1, 2027",
    );
  },
);

test.each([
  ["America/Los_Angeles", "2027-02-28"],
  ["Pacific/Auckland", "2027-03-01"],
])("an instant's calendar date is the local one in %s", (timeZone, expected) => {
  expect(evaluateInTimeZone(timeZone, 'getCalendarDate("2027-03-01T02:00:00Z")')).toBe(expected);
});

test.each([
  ["2027-03-01", "Mar 1"],
  ["2028-03-01", "Mar 1, 2028"],
])("formats %s as %p", (calendarDate, expected) => {
  expect(formatCalendarDate(calendarDate, NOW)).toBe(expected);
});

test("a space that is available from today is available now", () => {
  expect(formatAvailability("2027-01-09", NOW)).toBe("Now");
});

test("the previous calendar day is Yesterday, even within 24 hours", () => {
  expect(formatDay(new Date(2027, 0, 8, 23), NOW)).toBe("Yesterday");
});

test.each([
  [0, "just now"],
  [MINUTE_MS, "1 minute ago"],
  [3 * HOUR_MS, "3 hours ago"],
  [2 * DAY_MS, "2 days ago"],
  [8 * DAY_MS, "Jan 1"],
])("describes an instant %p ms in the past as %p", (elapsedMs, expected) => {
  expect(formatRelativeTime(NOW.getTime() - elapsedMs, NOW)).toBe(expected);
});
