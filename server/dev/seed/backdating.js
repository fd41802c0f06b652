const { addMilliseconds, DAY_MS, HOUR_MS } = require("../../domain/time");

/** Returns a context whose clock is `hours` behind, so that real services create past records. */
function backdateContext(context, hours) {
  return {
    ...context,
    clock: { now: () => addMilliseconds(context.clock.now(), -hours * HOUR_MS) },
  };
}

/** Returns the UTC date that is `days` from now, as YYYY-MM-DD. */
function getFutureDate({ clock }, days) {
  return addMilliseconds(clock.now(), days * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

module.exports = { backdateContext, getFutureDate };
