const fc = require("fast-check");
const { SAMPLE_SIZE, calculateFingerprint, listBandKeys } = require("../../domain/fingerprint");

const PIXEL_COUNT = SAMPLE_SIZE ** 2;
const MAX_BIGINT = 2n ** 63n - 1n;

test("a fingerprint fits a signed 64-bit column", () => {
  const pixelArbitrary = fc.uint8Array({ minLength: PIXEL_COUNT, maxLength: PIXEL_COUNT });

  fc.assert(
    fc.property(pixelArbitrary, (pixels) => calculateFingerprint(pixels) <= MAX_BIGINT),
    { seed: 1 },
  );
});

test("the band keys reach every fingerprint that differs in at most five bits", () => {
  const fingerprintArbitrary = fc.bigInt({ min: 0n, max: MAX_BIGINT });
  const bitIndexesArbitrary = fc.uniqueArray(fc.bigInt({ min: 0n, max: 62n }), { maxLength: 5 });

  fc.assert(
    fc.property(fingerprintArbitrary, bitIndexesArbitrary, (fingerprint, bitIndexes) => {
      const copy = bitIndexes.reduce((value, bitIndex) => value ^ (1n << bitIndex), fingerprint);
      const copyBands = listBandKeys(copy).map(([band]) => band);
      return listBandKeys(fingerprint).some((keys, index) => keys.includes(copyBands[index]));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
