const fc = require("fast-check");
const sharp = require("sharp");
const { createMember } = require("./profiles");

/** Creates an open Report row, by default about a new member and from another new member. */
async function createUserReport(context, overrides = {}) {
  const {
    reporterId = (await createMember(context)).id,
    reportedUserId = (await createMember(context, { displayName: "Daniel Reyes" })).id,
  } = overrides;
  return context.models.Report.create({
    targetType: "user",
    targetId: reportedUserId,
    reason: "scam",
    createdAt: context.clock.now(),
    ...overrides,
    reporterId,
    reportedUserId,
  });
}

/** Renders a JPEG of smooth random color fields. Equal seeds give equal images. */
function renderRandomPhoto(seed) {
  const raw = { width: 16, height: 12, channels: 3 };
  const byteCount = raw.width * raw.height * raw.channels;
  const pixelArbitrary = fc.uint8Array({ minLength: byteCount, maxLength: byteCount });
  const [pixels] = fc.sample(pixelArbitrary, { seed, numRuns: 1, unbiased: true });
  return sharp(Buffer.from(pixels), { raw }).resize(800).jpeg().toBuffer();
}

module.exports = { createUserReport, renderRandomPhoto };
