// Each scene lists its parts from back to front. Names follow "<subject>-<number>", like the files
// of SEED_PHOTO_DIRECTORY, and the seed matches the subject to a listing's type.
const {
  drawBookshelves,
  drawDeskLamp,
  drawLaptop,
  drawMonitor,
  drawPendantLamp,
  drawPlant,
  drawPoster,
  drawSoftbox,
  drawWhiteboard,
} = require("./accessories");
const {
  TABLE_HEIGHT,
  drawCabinet,
  drawOfficeChair,
  drawRug,
  drawShellChair,
  drawSofa,
  drawStool,
  drawTable,
} = require("./furniture");
const { PALETTE } = require("./palette");
const { drawBox, drawPlane, shadeColor } = require("./perspective");
const { drawBeams, drawBricks, drawGlassPartition, drawRoom, drawWindow } = require("./room");

const { blush, brick, charcoal, concrete, cream, forest, mist, mustard } = PALETTE;
const { navy, oak, sage, teal, terracotta, walnut, white } = PALETTE;

function drawWorkstation(x, z, chairColor, deskColor = white) {
  return [
    drawTable(x, z, { width: 1.4, color: deskColor }),
    drawMonitor([x, TABLE_HEIGHT, z + 0.5]),
    drawPlant([x + 0.5, TABLE_HEIGHT, z + 0.4], 0.22, terracotta),
    drawOfficeChair(x - 0.1, z - 0.3, chairColor),
  ];
}

function drawSharedTable(z, seatXs, { color, chairColors }) {
  const centerX = (seatXs[0] + seatXs.at(-1)) / 2;
  const drawChairs = (chairZ) =>
    seatXs.map((x, index) => drawShellChair(x, chairZ, chairColors[index % chairColors.length]));
  return [
    drawChairs(z + 1.15),
    drawTable(centerX, z, { width: seatXs.length * 0.85, depth: 1, color }),
    [centerX - 0.45, centerX + 0.75].map((x) => drawLaptop([x, TABLE_HEIGHT, z + 0.45])),
    drawChairs(z - 0.25),
  ];
}

const SCENES = {
  "team-office-1": (accent) => [
    drawRoom({ backWall: blush }),
    drawBricks(brick),
    [-2.7, -0.7, 1.3].map((x) => drawWindow([x, x + 1.4], { columnCount: 3, rowCount: 4 })),
    drawBeams(walnut),
    drawPlant([-2.75, 0, 6.1], 1.15),
    [-1.45, 1.45, 0].map((x) => drawWorkstation(x, 4.9, accent)),
    [-1.45, 0, 1.45].map((x) => drawPendantLamp(x, 5.1, white)),
    drawPlant([2.5, 0, 4.5], 1.1, charcoal),
  ],
  "team-office-2": (accent) => [
    drawRoom({ backWall: mist, floor: concrete }),
    drawWindow([-3, 3], { sillY: 0.3, columnCount: 6, rowCount: 1 }),
    drawPlant([0, 0, 6.5], 1.2, terracotta),
    [5.9, 4.3].map((z) => [-1.5, 1.5].map((x) => drawWorkstation(x, z, accent, oak))),
    [-1.5, 1.5].map((x) => drawPendantLamp(x, 5, accent)),
  ],
  "private-office-1": (accent) => [
    drawRoom({ backWall: forest, sideWalls: cream }),
    drawWindow([0.5, 2.7], { columnCount: 3, rowCount: 2, color: white }),
    drawBookshelves([-2.7, -0.5]),
    drawRug([-1.8, 1.8], [3.7, 6], cream),
    drawCabinet(-1.6, 6.45, { width: 2.2, color: oak }),
    drawPlant([2.6, 0, 6], 1.25),
    drawWorkstation(0.1, 4.5, accent, walnut),
    drawDeskLamp([-0.45, TABLE_HEIGHT, 4.8], mustard),
    drawPendantLamp(0, 5, mustard),
  ],
  "private-office-2": (accent) => [
    drawRoom({ backWall: cream }),
    drawWindow([-2.8, -0.2], { columnCount: 3, rowCount: 2 }),
    [drawPoster(1.3, mustard, navy), drawPoster(2.3, terracotta, sage)],
    drawSofa(1.85, 6.1, { color: accent }),
    drawGlassPartition([0.6, 3.2], 5.6),
    drawPlant([0.3, 0, 6.3], 1.1, terracotta),
    [-1.85, -0.42].map((x) => drawWorkstation(x, 4.7, accent)),
    drawPendantLamp(-1.1, 5, charcoal),
  ],
  "desk-1": (accent) => [
    drawRoom({ backWall: sage, sideWalls: cream }),
    drawWindow([-1.5, 1.5], { columnCount: 4, rowCount: 2, color: white }),
    [drawPoster(-2.35, terracotta, navy), drawPoster(2.35, mustard, forest)],
    drawRug([-1.5, 1.5], [3.2, 5.4], blush),
    [drawPlant([-2, 0, 5.3], 1.2, terracotta), drawPlant([2.2, 0, 5.8], 0.85)],
    drawWorkstation(0, 3.9, accent),
    drawDeskLamp([-0.55, TABLE_HEIGHT, 4.2], charcoal),
  ],
  "desk-2": (accent) => [
    drawRoom({ backWall: blush }),
    drawWindow([-2.8, -0.6], { color: white }),
    drawBookshelves([0.2, 2.7]),
    drawCabinet(1.45, 6.45, { width: 2.5, color: white, topColor: oak }),
    drawPlant([-2.5, 0, 5.6], 1.2),
    [-0.72, 0.72].map((x) => drawWorkstation(x, 4.3, accent, walnut)),
    [-0.72, 0.72].map((x) => drawPendantLamp(x, 4.7, accent)),
  ],
  "coworking-1": (accent) => [
    drawRoom({ backWall: concrete }),
    drawBricks(white),
    [-2.8, 0.8].map((x) => drawWindow([x, x + 2], { columnCount: 4, rowCount: 4 })),
    drawPoster(0, mustard, accent),
    drawBeams(oak),
    [-2.7, 2.7].map((x) => drawPlant([x, 0, 6.2], 1.2, terracotta)),
    drawSharedTable(4.5, [-1.3, -0.43, 0.43, 1.3], { color: walnut, chairColors: [accent, white] }),
    [-1.3, 0, 1.3].map((x) => drawPendantLamp(x, 4.9, accent)),
  ],
  "coworking-2": (accent) => [
    drawRoom({ backWall: terracotta, sideWalls: cream, floor: concrete }),
    drawWindow([-0.5, 2.9], { sillY: 0.5, columnCount: 4, rowCount: 2 }),
    drawBookshelves([-2.9, -1]),
    drawSofa(-1.95, 6, { color: forest, pillowColor: mustard }),
    drawSharedTable(4.5, [-0.1, 0.75, 1.6], { color: oak, chairColors: [accent, charcoal] }),
    [0.1, 1.4].map((x) => drawPendantLamp(x, 4.9, white)),
    drawPlant([-2.2, 0, 4.1], 0.9),
  ],
  "studio-1": (accent) => [
    drawRoom({ backWall: white, floor: concrete }),
    drawWindow([-3, -1.8], { rowCount: 4 }),
    drawWindow([1.8, 3], { rowCount: 4 }),
    drawPlane({ x: [-1.35, 1.35], y: [0, 2.8], z: 6.6 }, shadeColor(accent, 0.25)),
    drawPlane({ x: [-1.35, 1.35], y: 0, z: [4.4, 6.6] }, shadeColor(accent, 0.34), { rounding: 2 }),
    drawBox({ x: [-1.45, 1.45], y: [2.8, 2.86], z: [6.55, 6.65] }, charcoal, 6),
    [drawStool(-0.2, 5.3, white), drawPlant([0.55, 0, 5.8], 1)],
    [-1.9, 1.9].map((x) => drawSoftbox(x, 4.4)),
  ],
  "studio-2": (accent) => [
    drawRoom({ backWall: blush, floor: walnut }),
    drawBricks(brick),
    drawWindow([-2.9, 0.2], { sillY: 0.6, columnCount: 6, rowCount: 4 }),
    [drawPoster(1.1, mustard, teal), drawPoster(2.2, navy, terracotta)],
    drawBeams(white),
    drawCabinet(1.7, 6.45, { width: 2.2, color: accent }),
    drawPlant([-2.5, 0, 5.7], 1.3),
    drawTable(0, 4.5, { width: 2.4, depth: 1, height: 0.92, color: oak }),
    [drawDeskLamp([-0.8, 0.92, 5], charcoal), drawLaptop([0.3, 0.92, 4.9])],
    [-0.7, 0.1, 0.8].map((x) => drawStool(x, 4.2, accent)),
  ],
  "meeting-room-1": (accent) => [
    drawRoom({ backWall: navy }),
    [-2.9, 1.5].map((x) => drawWindow([x, x + 1.4], { color: white })),
    drawWhiteboard(0),
    drawRug([-2.1, 2.1], [3.7, 6.3], mist),
    drawPlant([2.7, 0, 6.1], 1.1),
    drawSharedTable(4.4, [-0.85, 0, 0.85], { color: oak, chairColors: [accent] }),
    [-0.6, 0.6].map((x) => drawPendantLamp(x, 4.9, mustard)),
  ],
  "common-area-1": (accent) => [
    drawRoom({ backWall: cream }),
    [-2.9, 1.5].map((x) => drawWindow([x, x + 1.4], { sillY: 0.5 })),
    [drawPoster(-0.48, terracotta, forest), drawPoster(0.48, mustard, navy)],
    drawRug([-2, 2], [3.6, 6], white),
    drawSofa(0, 5.7, { width: 2.6, color: accent }),
    drawPlant([-2.2, 0, 5.4], 1.35, terracotta),
    drawSofa(1.9, 4.4, { width: 0.95, color: sage }),
    drawTable(-0.1, 4.3, { width: 1.3, height: 0.4, color: walnut }),
    drawLaptop([-0.25, 0.4, 4.65]),
    drawPendantLamp(0, 4.7, charcoal),
  ],
  "kitchen-1": (accent) => [
    drawRoom({ backWall: concrete }),
    drawBricks(white),
    drawWindow([0.3, 2.8], { sillY: 1.15, columnCount: 3, rowCount: 2 }),
    drawBookshelves([-2.8, -0.5]),
    drawCabinet(0, 6.45, { width: 6.3, height: 0.88, color: sage, topColor: oak }),
    drawCabinet(0, 4.7, { width: 2.7, height: 0.9, color: accent }),
    [drawPlant([0.9, 0.94, 5], 0.35, terracotta), drawLaptop([-0.6, 0.94, 5])],
    [-0.9, 0, 0.9].map((x) => [drawStool(x, 4.3, oak), drawPendantLamp(x, 4.9, charcoal)]),
  ],
  "unfurnished-1": (accent) => [
    drawRoom({ backWall: cream }),
    [-2.7, -0.7, 1.3].map((x) => drawWindow([x, x + 1.4], { sillY: 0.55, rowCount: 4 })),
    drawBeams(oak),
    [-1, 1].map((x) => drawPendantLamp(x, 5.1, accent)),
    drawPlant([-2.4, 0, 5.3], 1.25, accent),
  ],
};

module.exports = { SCENES };
