const { formatSlot } = require("../../domain/slotFormat");

describe("formatSlot", () => {
  test.each([
    ["Chicago", "America/Chicago", "2027-01-12T20:00:00Z", "Tue, Jan 12 · 2:00 PM CT"],
    [
      "New York before DST",
      "America/New_York",
      "2027-03-13T15:00:00Z",
      "Sat, Mar 13 · 10:00 AM ET",
    ],
    [
      "New York during DST",
      "America/New_York",
      "2027-03-14T14:00:00Z",
      "Sun, Mar 14 · 10:00 AM ET",
    ],
    ["New York after DST", "America/New_York", "2027-11-07T15:00:00Z", "Sun, Nov 7 · 10:00 AM ET"],
    ["Phoenix in winter", "America/Phoenix", "2027-03-13T17:00:00Z", "Sat, Mar 13 · 10:00 AM MST"],
    ["Phoenix in summer", "America/Phoenix", "2027-07-14T17:00:00Z", "Wed, Jul 14 · 10:00 AM MST"],
    ["Honolulu", "Pacific/Honolulu", "2027-07-15T02:00:00Z", "Wed, Jul 14 · 4:00 PM HST"],
  ])("shows the local time of %s", (_name, timeZone, instant, expectedText) => {
    expect(formatSlot(new Date(instant), timeZone)).toBe(expectedText);
  });
});
