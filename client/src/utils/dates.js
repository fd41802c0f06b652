// The app's text is American English in every market.
const TEXT_LOCALE = "en-US";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const WEEK_MS = 7 * DAY_MS;

/** Returns the `YYYY-MM-DD` date of `instant` in the device's time zone. */
export function getCalendarDate(instant = new Date()) {
  const date = new Date(instant);
  return new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 10);
}

// Parsing and formatting in UTC keeps the day the same in every device time zone.
function formatInUtc(calendarDate, options) {
  return new Date(`${calendarDate}T00:00:00Z`).toLocaleDateString(TEXT_LOCALE, {
    ...options,
    timeZone: "UTC",
  });
}

/** "Mar 1", or "Mar 1, 2028" outside the current year. */
export function formatCalendarDate(calendarDate, now = new Date()) {
  const isCurrentYear = calendarDate.startsWith(String(now.getFullYear()));
  return formatInUtc(calendarDate, {
    month: "short",
    day: "numeric",
    ...(!isCurrentYear && { year: "numeric" }),
  });
}

/** "March 1, 2027" */
export function formatLongCalendarDate(calendarDate) {
  return formatInUtc(calendarDate, { month: "long", day: "numeric", year: "numeric" });
}

/** "Now" for today or a past date, otherwise "Mar 1". */
export function formatAvailability(calendarDate, now = new Date()) {
  return calendarDate <= getCalendarDate(now) ? "Now" : formatCalendarDate(calendarDate, now);
}

/** "9:12 AM" in the device's time zone. */
export function formatTime(instant) {
  return new Date(instant).toLocaleTimeString(TEXT_LOCALE, { hour: "numeric", minute: "2-digit" });
}

/** "Today", "Yesterday" or "Mar 1" in the device's time zone. */
export function formatDay(instant, now = new Date()) {
  const calendarDate = getCalendarDate(instant);
  const dayCount = (Date.parse(getCalendarDate(now)) - Date.parse(calendarDate)) / DAY_MS;
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return formatCalendarDate(calendarDate, now);
}

function formatElapsed(elapsedMs, unitMs, unitName) {
  const count = Math.floor(elapsedMs / unitMs);
  return `${count} ${unitName}${count === 1 ? "" : "s"} ago`;
}

/** "just now", "5 minutes ago", "3 hours ago", "2 days ago", and after a week "Mar 1". */
export function formatRelativeTime(instant, now = new Date()) {
  const elapsedMs = now.getTime() - new Date(instant).getTime();
  if (elapsedMs < MINUTE_MS) return "just now";
  if (elapsedMs < HOUR_MS) return formatElapsed(elapsedMs, MINUTE_MS, "minute");
  if (elapsedMs < DAY_MS) return formatElapsed(elapsedMs, HOUR_MS, "hour");
  if (elapsedMs < WEEK_MS) return formatElapsed(elapsedMs, DAY_MS, "day");
  return formatCalendarDate(getCalendarDate(instant), now);
}
