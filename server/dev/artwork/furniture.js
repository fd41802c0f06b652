// Each piece is placed by its center line x and its front edge z.
const { PALETTE } = require("./palette");
const {
  createRange,
  drawBox,
  drawFloorShadow,
  drawPlane,
  drawSprite,
  shadeColor,
} = require("./perspective");

const TABLE_HEIGHT = 0.75;

function drawTable(
  x,
  z,
  { width = 1.5, depth = 0.75, height = TABLE_HEIGHT, color = PALETTE.white } = {},
) {
  const footprint = { x: [x - width / 2, x + width / 2], z: [z, z + depth] };
  const legs = [z + depth - 0.1, z + 0.05].map((legZ) =>
    [footprint.x[0] + 0.06, footprint.x[1] - 0.1].map((legX) =>
      drawBox(
        { x: [legX, legX + 0.04], y: [0, height - 0.05], z: [legZ, legZ + 0.04] },
        PALETTE.charcoal,
      ),
    ),
  );
  return [
    drawFloorShadow(footprint),
    legs,
    drawBox({ ...footprint, y: [height - 0.04, height] }, color, 3),
  ];
}

function drawOfficeChair(x, z, color) {
  const frame = PALETTE.charcoal;
  return [
    drawFloorShadow({ x: [x - 0.28, x + 0.28], z: [z - 0.15, z + 0.2] }),
    drawSprite(
      [x, 0, z],
      `<path d="M0 .45V.1M-.27 .06 0 .12 .27 .06M-.12 0 0 .12 .12 0M-.25 .47-.29 .66M.25 .47 .29 .66"
         fill="none" stroke="${frame}" stroke-width=".035" stroke-linecap="round"/>
       <path d="M-.27 .03h0M.27 .03h0M-.12-.03h0M.12-.03h0" stroke="${frame}" stroke-width=".065" stroke-linecap="round"/>
       <rect x="-.26" y=".42" width=".52" height=".11" rx=".05" fill="${shadeColor(color, -0.18)}"/>
       <rect x="-.225" y=".55" width=".45" height=".44" rx=".12" fill="${color}"/>
       <rect x="-.03" y=".42" width=".06" height=".3" rx=".03" fill="${frame}"/>`,
    ),
  ];
}

function drawShellChair(x, z, color) {
  return [
    drawFloorShadow({ x: [x - 0.24, x + 0.24], z: [z - 0.05, z + 0.3] }),
    drawSprite(
      [x, 0, z],
      `<path d="M-.14 .45-.22 0M.14 .45 .22 0M-.09 .45-.13 .08M.09 .45 .13 .08"
         stroke="${PALETTE.walnut}" stroke-width=".028" stroke-linecap="round"/>
       <rect x="-.25" y=".42" width=".5" height=".11" rx=".055" fill="${shadeColor(color, -0.16)}"/>
       <path d="M-.2 .46Q-.26 .88-.12 .89H.12Q.26 .88 .2 .46Q0 .41-.2 .46" fill="${color}"/>`,
    ),
  ];
}

function drawStool(x, z, color) {
  return drawSprite(
    [x, 0, z],
    `<path d="M-.11 .68-.19 0M.11 .68 .19 0M-.16 .25H.16" stroke="${PALETTE.charcoal}" stroke-width=".025" stroke-linecap="round"/>
     <rect x="-.19" y=".65" width=".38" height=".09" rx=".045" fill="${color}"/>`,
  );
}

function drawSofa(x, z, { width = 2, color, pillowColor = PALETTE.cream }) {
  const [left, right] = [x - width / 2, x + width / 2];
  const depth = [z, z + 0.85];
  const seatWidth = (width - 0.3) / Math.max(1, Math.round(width / 0.9));
  const seatEdges = createRange(left + 0.15, right - 0.2, seatWidth);
  const drawCushions = (y, cushionDepth) =>
    seatEdges.map((edge) =>
      drawBox({ x: [edge + 0.04, edge + seatWidth - 0.04], y, z: cushionDepth }, color, 16),
    );
  const [innerArm, outerArm] = (x > 0 ? [left, right - 0.12] : [right - 0.12, left]).map((armX) =>
    drawBox({ x: [armX, armX + 0.12], y: [0.15, 0.6], z: depth }, shadeColor(color, -0.08), 14),
  );
  const pillow = `<rect x="-.17" width=".34" height=".32" rx=".07" transform="rotate(-8)" fill="${pillowColor}"/>`;
  return [
    drawFloorShadow({ x: [left, right], z: [z - 0.1, depth[1]] }),
    [left + 0.04, right - 0.09].map((legX) =>
      drawBox({ x: [legX, legX + 0.05], y: [0, 0.15], z: [z, z + 0.05] }, PALETTE.walnut),
    ),
    outerArm,
    drawBox(
      { x: [left + 0.1, right - 0.1], y: [0.15, 0.26], z: depth },
      shadeColor(color, -0.2),
      10,
    ),
    drawCushions([0.45, 0.85], [z + 0.62, depth[1]]),
    drawCushions([0.32, 0.42], [z, z + 0.6]),
    drawSprite([left + 0.42, 0.44, z + 0.45], pillow),
    innerArm,
  ];
}

function drawCabinet(x, z, { width, height = 0.7, color, topColor = PALETTE.white }) {
  const footprint = { x: [x - width / 2, x + width / 2], z: [z, z + 0.55] };
  const doorWidth = width / Math.round(width / 0.55);
  const doors = createRange(footprint.x[0], footprint.x[1] - 0.01, doorWidth).map((left) => [
    drawPlane({ x: [left + 0.012, left + doorWidth - 0.012], y: [0.08, height - 0.02], z }, color),
    drawPlane(
      { x: [left + 0.18, left + doorWidth - 0.18], y: [height - 0.12, height - 0.1], z },
      PALETTE.mustard,
    ),
  ]);
  return [
    drawFloorShadow({ x: footprint.x, z: [z - 0.2, z + 0.5] }),
    drawBox({ ...footprint, y: [0, height] }, shadeColor(color, -0.14)),
    doors,
    drawBox({ ...footprint, y: [height, height + 0.04] }, topColor, 4),
  ];
}

function drawRug(x, z, color) {
  const shrinkRange = ([start, end], margin) => [start + margin, end - margin];
  return [
    drawPlane({ x, y: 0, z }, color, { rounding: 6 }),
    drawPlane({ x: shrinkRange(x, 0.12), y: 0, z: shrinkRange(z, 0.12) }, shadeColor(color, 0.4)),
    drawPlane({ x: shrinkRange(x, 0.17), y: 0, z: shrinkRange(z, 0.17) }, color),
  ];
}

module.exports = {
  TABLE_HEIGHT,
  drawTable,
  drawOfficeChair,
  drawShellChair,
  drawStool,
  drawSofa,
  drawCabinet,
  drawRug,
};
