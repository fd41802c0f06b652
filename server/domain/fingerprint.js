// A fingerprint is a perceptual hash: the signs of the 63 lowest cosine frequencies of an image.
// Resizing and re-encoding alter high frequencies, so a copy differs in only a few bits.

const SAMPLE_SIZE = 32;
const FREQUENCY_COUNT = 8;
const BAND_COUNT = 3;
const BAND_BIT_COUNT = 21;

const createRange = (length) => Array.from({ length }, (_, index) => index);

const COSINES = createRange(FREQUENCY_COUNT).map((frequency) =>
  createRange(SAMPLE_SIZE).map((position) =>
    Math.cos(((position + 0.5) * frequency * Math.PI) / SAMPLE_SIZE),
  ),
);

function calculateCoefficient(pixels, frequencyIndex) {
  const horizontalCosines = COSINES[frequencyIndex % FREQUENCY_COUNT];
  const verticalCosines = COSINES[Math.floor(frequencyIndex / FREQUENCY_COUNT)];
  let sum = 0;
  for (let y = 0; y < SAMPLE_SIZE; y += 1) {
    for (let x = 0; x < SAMPLE_SIZE; x += 1) {
      sum += pixels[y * SAMPLE_SIZE + x] * horizontalCosines[x] * verticalCosines[y];
    }
  }
  return sum;
}

/**
 * @param {Uint8Array} pixels `SAMPLE_SIZE` × `SAMPLE_SIZE` grayscale values in row order.
 * @returns {bigint} A 63-bit value, which fits a PostgreSQL bigint.
 */
function calculateFingerprint(pixels) {
  // Frequency 0 is the mean brightness, which is never negative.
  const frequencyIndexes = createRange(FREQUENCY_COUNT ** 2).slice(1);
  const bits = frequencyIndexes.map((index) => (calculateCoefficient(pixels, index) > 0 ? 1 : 0));
  return BigInt(`0b${bits.join("")}`);
}

/**
 * Lists the index keys under which near copies of a fingerprint are found (multi-index hashing).
 * Two fingerprints that differ in at most five bits differ in at most one bit in one of the three
 * bands, and so do most pairs that differ in six or seven.
 *
 * @param {bigint} fingerprint
 * @returns {number[][]} For each band, lowest first, its value and every value one bit away.
 */
function listBandKeys(fingerprint) {
  return createRange(BAND_COUNT).map((bandIndex) => {
    const shifted = fingerprint >> BigInt(bandIndex * BAND_BIT_COUNT);
    const band = Number(BigInt.asUintN(BAND_BIT_COUNT, shifted));
    return [band, ...createRange(BAND_BIT_COUNT).map((bitIndex) => band ^ (1 << bitIndex))];
  });
}

module.exports = { SAMPLE_SIZE, calculateFingerprint, listBandKeys };
