import { findNextMorning, formatSlot, formatSlotList } from "../../src/utils/slotFormat";

describe("formatSlot", () => {
  test.each([
    ["Chicago", "America/Chicago", "2027-01-12T20:00Z", "Tue, Jan 12 · 2:00 PM CT"],
    ["New York before DST", "America/New_York", "2027-03-13T15:00Z", "Sat, Mar 13 · 10:00 AM ET"],
    ["New York during DST", "America/New_York", "2027-03-14T14:00Z", "Sun, Mar 14 · 10:00 AM ET"],
    ["New York after DST", "America/New_York", "2027-11-07T15:00Z", "Sun, Nov 7 · 10:00 AM ET"],
    ["Denver in summer", "America/Denver", "2027-07-14T17:00Z", "Wed, Jul 14 · 11:00 AM MT"],
    ["Phoenix in summer", "America/Phoenix", "2027-07-14T17:00Z", "Wed, Jul 14 · 10:00 AM MST"],
    ["Phoenix in winter", "America/Phoenix", "2027-01-12T17:00Z", "Tue, Jan 12 · 10:00 AM MST"],
    ["Honolulu", "Pacific/Honolulu", "2027-07-15T02:00Z", "Wed, Jul 14 · 4:00 PM HST"],
    ["Munich", "Europe/Berlin", "2027-07-14T08:00Z", "Wed, Jul 14 · 10:00 AM Germany Time"],
  ])("shows the local time of %s", (_name, timeZone, instant, expectedText) => {
    expect(formatSlot(instant, timeZone).replace(/\s/g, " ")).toBe(expectedText);
  });
});

describe("formatSlotList", () => {
  test.each([
    [2, "Jan 12, 10:00 AM ET or Jan 13, 2:30 PM ET"],
    [3, "Jan 12, 10:00 AM ET or 2 later times"],
  ])("summarizes %i slots", (slotCount, expectedText) => {
    const slots = ["2027-01-12T15:00Z", "2027-01-13T19:30Z", "2027-01-14T15:00Z"];

    const text = formatSlotList(slots.slice(0, slotCount), "America/New_York");

    expect(text.replace(/\s/g, " ")).toBe(expectedText);
  });
});

describe("findNextMorning", () => {
  test.each([
    ["the same day before 10 AM", "2027-01-12T13:20Z", "2027-01-12T15:00Z"],
    ["the next day at 10 AM", "2027-01-12T15:00Z", "2027-01-13T15:00Z"],
    ["25 hours later when DST ends", "2027-11-06T14:00Z", "2027-11-07T15:00Z"],
  ])("is %s", (_name, instant, expectedInstant) => {
    expect(findNextMorning(instant, "America/New_York")).toEqual(new Date(expectedInstant));
  });
});
