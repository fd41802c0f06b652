import { DAY_MS, HOUR_MS, MINUTE_MS } from "./dates";

const CLOCK_SKEW_MARGIN_MS = 1000;
const OVERDUE_REFETCH_DELAY_MS = 15_000;

export function isViewingOpen({ status }) {
  return status === "pending" || status === "accepted";
}

/**
 * Returns the `refetchInterval` that fires just after the earliest of `closingTimes`, or false if
 * there is none. The server's own event follows only when its job has run.
 */
export function calculateRefetchDelay(closingTimes, now = Date.now()) {
  if (closingTimes.length === 0) return false;
  const closingTime = Math.min(...closingTimes.map(Date.parse));
  const delayMs = closingTime + CLOCK_SKEW_MARGIN_MS - now;
  // The upper bound keeps a distant viewing from overflowing the timer's 32-bit delay.
  return delayMs > 0 ? Math.min(delayMs, HOUR_MS) : OVERDUE_REFETCH_DELAY_MS;
}

const COUNTDOWN_UNITS = [
  { name: "day", durationMs: DAY_MS },
  { name: "hour", durationMs: HOUR_MS },
  { name: "minute", durationMs: MINUTE_MS },
];

/** "6 days", "3 hours" or "1 minute", rounded down so that it never overstates the time left. */
export function formatCountdown(instant, now) {
  const remainingMs = Math.max(new Date(instant) - now, MINUTE_MS);
  const unit = COUNTDOWN_UNITS.find(({ durationMs }) => remainingMs >= durationMs);
  const count = Math.floor(remainingMs / unit.durationMs);
  return `${count} ${unit.name}${count === 1 ? "" : "s"}`;
}
