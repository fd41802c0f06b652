const { PALETTE } = require("./palette");
const { createRange, drawBox, drawPlane, drawPolygon, shadeColor } = require("./perspective");

const WALL_X = 3.2;
const CEILING_Y = 3.3;
const BACK_Z = 7;
const WIDTH = [-WALL_X, WALL_X];
const HEIGHT = [0, CEILING_Y];
const DEPTH = [2, BACK_Z];

/** A repeatable pseudo-random value from -1 to 1. */
function getNoise(seed) {
  return Math.sin(seed * 127.1) * Math.cos(seed * 31.7);
}

function drawFloorboards(color) {
  return createRange(-WALL_X, WALL_X, 0.2).map((x, column) =>
    createRange(1 + (column % 3) * 0.5, BACK_Z, 1.5).map((z) => {
      const board = { x: [x, x + 0.194], y: 0, z: [z, Math.min(z + 1.49, BACK_Z)] };
      return drawPlane(board, shadeColor(color, getNoise(x * 3 + z) * 0.07));
    }),
  );
}

function drawRoom({ backWall, sideWalls = PALETTE.white, floor = PALETTE.oak }) {
  return [
    drawPlane({ x: WIDTH, y: 0, z: DEPTH }, shadeColor(floor, -0.14), { rounding: 2 }),
    drawFloorboards(floor),
    drawPlane({ x: WIDTH, y: CEILING_Y, z: DEPTH }, PALETTE.white, { rounding: 2 }),
    drawPlane({ x: -WALL_X, y: HEIGHT, z: DEPTH }, shadeColor(sideWalls, -0.09), { rounding: 1 }),
    drawPlane({ x: WALL_X, y: HEIGHT, z: DEPTH }, shadeColor(sideWalls, -0.05), { rounding: 1 }),
    drawPlane({ x: WIDTH, y: HEIGHT, z: BACK_Z }, backWall),
    drawPlane({ x: WIDTH, y: HEIGHT, z: BACK_Z }, "url(#wallShade)"),
    drawPlane({ x: WIDTH, y: [0, 0.1], z: BACK_Z }, PALETTE.white),
    WIDTH.map((x) => drawPlane({ x, y: [0, 0.1], z: DEPTH }, PALETTE.white)),
  ];
}

function drawBricks(color) {
  return createRange(0.11, CEILING_Y - 0.05, 0.11).map((y, row) =>
    createRange(-WALL_X - (row % 2) * 0.16, WALL_X, 0.32).map((x) => {
      const xRange = [Math.max(x, -WALL_X), Math.min(x + 0.305, WALL_X)];
      const fill = shadeColor(color, getNoise(x + row * 5) * 0.1);
      return drawPlane({ x: xRange, y: [y, y + 0.096], z: BACK_Z }, fill);
    }),
  );
}

function drawBeams(color) {
  return [6.5, 5.6, 4.7].map((z) =>
    drawBox({ x: WIDTH, y: [CEILING_Y - 0.16, CEILING_Y], z: [z, z + 0.16] }, color),
  );
}

function drawSkyline([left, right], sillY, { color, buildingWidth, meanHeight }) {
  return createRange(left, right, buildingWidth).map((x) => {
    const top = Math.max(sillY, meanHeight + getNoise(x + meanHeight) * 0.45);
    const xRange = [x, Math.min(x + buildingWidth * 0.92, right)];
    return drawPlane({ x: xRange, y: [sillY, top], z: BACK_Z }, color);
  });
}

/** Draws a grid of glazing bars, for a window or a glass partition. */
function drawGlazingBars({ x, y, z }, { columnCount, rowCount, color }) {
  const halfWidth = 0.02;
  const columns = createRange(x[0], x[1] + 0.01, (x[1] - x[0]) / columnCount);
  const rows = createRange(y[0], y[1] + 0.01, (y[1] - y[0]) / rowCount);
  const outerX = [x[0] - halfWidth, x[1] + halfWidth];
  return [
    columns.map((barX) => drawPlane({ x: [barX - halfWidth, barX + halfWidth], y, z }, color)),
    rows.map((barY) => drawPlane({ x: outerX, y: [barY - halfWidth, barY + halfWidth], z }, color)),
  ];
}

function drawSunlight([left, right], columnCount) {
  const paneWidth = (right - left) / columnCount;
  return createRange(left, right - 0.01, paneWidth).map((x) => {
    const corners = [
      [x, 0, 6.4],
      [x + paneWidth * 0.9, 0, 6.4],
      [x + paneWidth * 0.9 + 0.8, 0, 3.4],
      [x + 0.8, 0, 3.4],
    ];
    return drawPolygon(corners, "#fff6d8", { opacity: 0.3 });
  });
}

/** Draws a window in the back wall, with its view and its light on the floor. */
function drawWindow(
  x,
  { sillY = 0.8, columnCount = 2, rowCount = 3, color = PALETTE.charcoal } = {},
) {
  const opening = { x, y: [sillY, 2.95], z: BACK_Z };
  const sill = { x: [x[0] - 0.07, x[1] + 0.07], y: [sillY - 0.06, sillY], z: [6.88, BACK_Z] };
  return [
    drawPlane(opening, "url(#sky)"),
    drawSkyline(x, sillY, { color: "#c3dbea", buildingWidth: 0.21, meanHeight: 1.8 }),
    drawSkyline(x, sillY, { color: "#a2c2d8", buildingWidth: 0.31, meanHeight: 1.3 }),
    drawGlazingBars(opening, { columnCount, rowCount, color }),
    drawBox(sill, PALETTE.white),
    drawSunlight(x, columnCount),
  ];
}

function drawGlassPartition(x, z) {
  const pane = { x, y: HEIGHT, z };
  return [
    drawPlane(pane, "#dff3f6", { opacity: 0.3 }),
    drawGlazingBars(pane, { columnCount: 3, rowCount: 3, color: PALETTE.charcoal }),
  ];
}

module.exports = {
  BACK_Z,
  CEILING_Y,
  getNoise,
  drawRoom,
  drawBricks,
  drawBeams,
  drawWindow,
  drawGlassPartition,
};
