const { addMilliseconds } = require("../domain/time");

/** A Monday, 10:00 AM in New York. */
const START_TIME = "2027-01-11T15:00:00.000Z";

/** Creates a clock that stays at START_TIME until a test moves it. */
function createTestClock() {
  let currentTime = new Date(START_TIME);
  return {
    now: () => new Date(currentTime),
    setTime(instant) {
      currentTime = new Date(instant);
    },
    advanceTime(durationMs) {
      currentTime = addMilliseconds(currentTime, durationMs);
    },
  };
}

module.exports = { START_TIME, createTestClock };
