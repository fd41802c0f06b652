/** Creates a repeatable pseudo-random generator (Park–Miller). `seed` is a positive integer. */
function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  function nextNumber(minimum = 0, maximum = 1) {
    state = (state * 48271) % modulus;
    return minimum + (state / modulus) * (maximum - minimum);
  }

  const nextInteger = (minimum, maximum) => Math.floor(nextNumber(minimum, maximum + 1));

  return {
    nextNumber,
    nextInteger,
    nextBoolean: (probability) => nextNumber() < probability,
    pickItem: (items) => items[nextInteger(0, items.length - 1)],
  };
}

module.exports = { createRandom };
