import { HOUR_MS } from "./dates";

const FORMAT_OPTIONS = {
  date: { weekday: "short", month: "short", day: "numeric" },
  monthDay: { month: "short", day: "numeric" },
  time: { hour: "numeric", minute: "2-digit" },
  zonedTime: { hour: "numeric", minute: "2-digit", timeZoneName: "shortGeneric" },
  hour: { hour: "numeric" },
};

// Creating a formatter is slow on Hermes, and a list formats many slots.
const formatterCache = new Map();

function formatInZone(instant, timeZone, formatName) {
  const cacheKey = `${timeZone} ${formatName}`;
  if (!formatterCache.has(cacheKey)) {
    const options = { ...FORMAT_OPTIONS[formatName], timeZone };
    formatterCache.set(cacheKey, new Intl.DateTimeFormat("en-US", options));
  }
  return formatterCache.get(cacheKey).format(new Date(instant));
}

/** Joins numbers and abbreviations to the preceding word. "United Kingdom Time" can still wrap. */
function preventLineBreaks(text) {
  return text.replace(/ (?=\d|[A-Z]{2})/g, "\u00a0");
}

/** "Tue, Jan 12 · 10:00 AM ET", whatever the device's time zone. */
export function formatSlot(instant, timeZone) {
  const date = formatInZone(instant, timeZone, "date");
  const time = formatInZone(instant, timeZone, "zonedTime");
  return `${date} · ${preventLineBreaks(time)}`;
}

/** "Jan 12, 10:00 AM", for use where the zone is labelled nearby. */
export function formatShortSlot(instant, timeZone) {
  const monthDay = formatInZone(instant, timeZone, "monthDay");
  return `${monthDay}, ${formatInZone(instant, timeZone, "time")}`;
}

/** One to three slots in at most two short lines: "Jan 14, 9:30 AM ET or Jan 15, 4:00 PM ET". */
export function formatSlotList(slots, timeZone) {
  if (slots.length === 1) return formatSlot(slots[0], timeZone);
  const [firstText, ...laterTexts] = slots.map(
    (slot) =>
      `${formatInZone(slot, timeZone, "monthDay")}, ${formatInZone(slot, timeZone, "zonedTime")}`,
  );
  const laterText = laterTexts.length === 1 ? laterTexts[0] : `${laterTexts.length} later times`;
  return `${preventLineBreaks(firstText)} or ${preventLineBreaks(laterText)}`;
}

/** The first 10 AM in `timeZone` after `instant`, where the time picker starts. */
export function findNextMorning(instant, timeZone) {
  const firstHourMs = (Math.floor(new Date(instant) / HOUR_MS) + 1) * HOUR_MS;
  // The day on which daylight saving time ends has 25 hours.
  const hours = Array.from({ length: 25 }, (_, index) => new Date(firstHourMs + index * HOUR_MS));
  return hours.find((hour) => /^10(\sAM)?$/.test(formatInZone(hour, timeZone, "hour"))) ?? hours[0];
}
