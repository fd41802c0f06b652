const { PALETTE } = require("./palette");
const { createRange, drawBox, drawSprite, shadeColor } = require("./perspective");
const { BACK_Z, CEILING_Y, getNoise } = require("./room");

const { charcoal, cream, mustard, navy, sage, teal, terracotta, white } = PALETTE;
const LEAF_COLORS = ["#2f7d57", "#44996a", "#256648"];
const BOOK_COLORS = [terracotta, cream, teal, mustard, navy, white, sage];

function drawPlant(point, size = 1, potColor = white) {
  const leaves = [-52, 50, -34, 33, -17, 16, 0].map((angle, index) => {
    const color = LEAF_COLORS[index % LEAF_COLORS.length];
    return `<path transform="translate(0 .3) rotate(${angle}) scale(${1.15 - Math.abs(angle) / 105})"
      d="M0 0V.4C-.2 .55-.15 .85 0 1C.15 .85 .2 .55 0 .4" fill="${color}" stroke="${color}" stroke-width=".018"/>`;
  });
  return drawSprite(
    point,
    `<ellipse rx=".24" ry=".04" fill="#2b1d12" opacity=".18"/>${leaves.join("")}
     <path d="M-.2 .38H.2L.15 0H-.15Z" fill="${potColor}"/>
     <path d="M.08 .38H.2L.15 0H.06Z" fill="${shadeColor(potColor, -0.1)}"/>`,
    size,
  );
}

function drawMonitor(point) {
  return drawSprite(
    point,
    `<path d="M0 0V.15M-.1 .005H.1" stroke="#9aa5b1" stroke-width=".03" stroke-linecap="round"/>
     <rect x="-.3" y=".11" width=".6" height=".36" rx=".02" fill="${charcoal}"/>
     <rect x="-.283" y=".128" width=".566" height=".325" fill="url(#screen)"/>
     <path d="M-.283 .128V.22Q-.12 .34 .02 .23T.283 .26V.128Z" fill="${navy}" opacity=".55"/>`,
  );
}

function drawLaptop(point) {
  return drawSprite(
    point,
    `<rect x="-.17" y=".02" width=".34" height=".22" rx=".015" fill="${charcoal}"/>
     <rect x="-.157" y=".035" width=".314" height=".192" fill="url(#screen)"/>
     <path d="M-.17 .025H.17L.2-.015H-.2Z" fill="#c5ccd3"/>
     <rect x=".3" width=".075" height=".09" rx=".015" fill="${terracotta}"/>`,
  );
}

function drawDeskLamp(point, color) {
  return drawSprite(
    point,
    `<path d="M-.08 .01H.08M0 0-.08 .27 .1 .46" fill="none" stroke="${color}" stroke-width=".022" stroke-linecap="round"/>
     <path d="M.04 .38Q.04 .52 .15 .52T.26 .43Z" fill="${color}"/>`,
  );
}

function drawPendantLamp(x, z, color) {
  const shadeY = 2.3;
  return drawSprite(
    [x, shadeY, z],
    `<circle cy="-.04" r=".5" fill="url(#glow)"/>
     <path d="M0 0V${CEILING_Y - shadeY}" stroke="${charcoal}" stroke-width=".012"/>
     <circle r=".06" fill="#fff3c4"/>
     <path d="M-.23 0C-.23 .27 .23 .27 .23 0Z" fill="${color}"/>`,
  );
}

function drawSoftbox(x, z) {
  return drawSprite(
    [x, 0, z],
    `<g transform="scale(${-Math.sign(x)} 1)">
       <path d="M0 1.7V0M0 .42-.32 0M0 .42 .32 0" stroke="${charcoal}" stroke-width=".028" stroke-linecap="round"/>
       <circle cx=".4" cy="1.65" r=".8" fill="url(#glow)"/>
       <path d="M-.1 1.68-.06 1.86 .42 2.06 .22 1.28Z" fill="${charcoal}"/>
       <path d="M.42 2.06 .56 1.96 .38 1.3 .22 1.28Z" fill="#fffdf4"/>
     </g>`,
  );
}

function drawPoster(x, circleColor, hillColor) {
  return drawSprite(
    [x, 1.35, BACK_Z],
    `<rect x="-.38" width=".76" height="1.02" fill="${white}" stroke="${PALETTE.oak}" stroke-width=".035"/>
     <circle cx="${getNoise(x) * 0.12}" cy=".68" r=".17" fill="${circleColor}"/>
     <path d="M-.28 .12C-.28 .66 .28 .66 .28 .12Z" fill="${hillColor}"/>`,
  );
}

function drawWhiteboard(x) {
  const bars = [0.22, 0.36, 0.3, 0.52, 0.7].map(
    (height, index) =>
      `<rect x="${-0.76 + index * 0.17}" y=".16" width=".11" height="${height}" fill="${teal}"/>`,
  );
  const notes = [mustard, PALETTE.blush, sage, terracotta, mustard].map(
    (color, index) =>
      `<rect x="${0.22 + (index % 3) * 0.2}" y="${index < 3 ? 0.68 : 0.45}" width=".15" height=".15" fill="${color}"/>`,
  );
  return drawSprite(
    [x, 1.25, BACK_Z],
    `<rect x="-.92" width="1.84" height="1.05" rx=".03" fill="#fff" stroke="#aab4bd" stroke-width=".03"/>
     ${bars.join("")}${notes.join("")}`,
  );
}

function drawBookshelves([left, right]) {
  return [2.3, 1.8, 1.3].map((y, row) => {
    const [booksX, plantX] = row % 2 ? [left + 0.55, left + 0.22] : [left + 0.08, right - 0.22];
    const books = createRange(booksX, booksX + right - left - 0.7, 0.065).map((x, index) => {
      const spine = {
        x: [x, x + 0.055],
        y: [y, y + 0.26 + getNoise(x + y) * 0.06],
        z: [6.82, 6.86],
      };
      return drawBox(spine, BOOK_COLORS[(index * 3 + row) % BOOK_COLORS.length]);
    });
    return [
      drawBox({ x: [left, right], y: [y - 0.04, y], z: [6.78, BACK_Z] }, PALETTE.oak),
      books,
      drawPlant([plantX, y, 6.82], 0.27),
    ];
  });
}

module.exports = {
  drawPlant,
  drawMonitor,
  drawLaptop,
  drawDeskLamp,
  drawPendantLamp,
  drawSoftbox,
  drawPoster,
  drawWhiteboard,
  drawBookshelves,
};
