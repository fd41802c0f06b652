const sharp = require("sharp");
const { PALETTE } = require("./palette");
const { IMAGE_HEIGHT, IMAGE_WIDTH } = require("./perspective");
const { SCENES } = require("./scenes");

const ACCENT_COLORS = [PALETTE.teal, PALETTE.mustard, PALETTE.terracotta, PALETTE.navy];

const DEFINITIONS = `
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#9fd3f2"/><stop offset=".8" stop-color="#fdf5e3"/></linearGradient>
  <linearGradient id="screen" y2="1"><stop stop-color="#fcd9a8"/><stop offset="1" stop-color="#5cc8c0"/></linearGradient>
  <linearGradient id="wallShade" x2="0" y2="1"><stop stop-opacity=".12"/><stop offset=".4" stop-opacity="0"/></linearGradient>
  <radialGradient id="glow"><stop stop-color="#fff0b8" stop-opacity=".7"/><stop offset="1" stop-color="#fff0b8" stop-opacity="0"/></radialGradient>`;

function renderScene(parts) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="${IMAGE_HEIGHT}">
    <defs>${DEFINITIONS}</defs>${parts.flat(Infinity).join("")}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}

/**
 * Renders each room illustration as a JPEG.
 * @returns {Promise<Array<{name: string, content: Buffer}>>}
 */
function renderIllustrations() {
  return Promise.all(
    Object.entries(SCENES).map(async ([name, drawScene], index) => ({
      name,
      content: await renderScene(drawScene(ACCENT_COLORS[index % ACCENT_COLORS.length])),
    })),
  );
}

module.exports = { renderIllustrations };
