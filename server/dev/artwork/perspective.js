// One-point perspective in metres: x runs right, y up from the floor, z away from the camera.
const IMAGE_WIDTH = 1600;
const IMAGE_HEIGHT = 1067;
const HORIZON_Y = 440;
const FOCAL_LENGTH = 1300;
const CAMERA_HEIGHT = 1.5;
const SHADOW_STROKE_WIDTHS = [0, 5, 10, 16, 22, 30];

function projectPoint([x, y, z]) {
  const scale = FOCAL_LENGTH / z;
  return [IMAGE_WIDTH / 2 + x * scale, HORIZON_Y - (y - CAMERA_HEIGHT) * scale];
}

/** Mixes a hex color with white (positive amount) or black (negative amount). */
function shadeColor(hexColor, amount) {
  const target = amount > 0 ? 255 : 0;
  const channels = [...Buffer.from(hexColor.slice(1), "hex")];
  const mixed = channels.map((channel) => channel + (target - channel) * Math.abs(amount));
  return `#${Buffer.from(mixed).toString("hex")}`;
}

function drawPolygon(points, fill, { opacity = 1, rounding = 0 } = {}) {
  return `<polygon points="${points.map(projectPoint).join(" ")}" fill="${fill}" stroke="${fill}"
    stroke-width="${rounding}" stroke-linejoin="round" opacity="${opacity}"/>`;
}

/** Draws an axis-aligned rectangle. One of x, y and z is a number; the other two are ranges. */
function drawPlane({ x, y, z }, fill, style) {
  const cornerIndexes = [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
  ];
  const corners = cornerIndexes.map(([first, second]) => {
    if (typeof x === "number") return [x, y[first], z[second]];
    if (typeof y === "number") return [x[first], y, z[second]];
    return [x[first], y[second], z];
  });
  return drawPolygon(corners, fill, style);
}

/** Draws the faces of a box that the camera sees. x, y and z are ranges. */
function drawBox({ x, y, z }, color, rounding = 1) {
  const faces = [
    x[0] > 0 && [{ x: x[0], y, z }, -0.16],
    x[1] < 0 && [{ x: x[1], y, z }, -0.16],
    y[0] > CAMERA_HEIGHT && [{ x, y: y[0], z }, -0.12],
    y[1] < CAMERA_HEIGHT && [{ x, y: y[1], z }, 0.16],
    [{ x, y, z: z[0] }, -0.04],
  ];
  return faces
    .filter(Boolean)
    .map(([plane, shade]) => drawPlane(plane, shadeColor(color, shade), { rounding }))
    .join("");
}

// Translucent layers give a soft edge. A blur filter doubles the time to render the scenes.
function drawFloorShadow({ x, z }) {
  const layers = SHADOW_STROKE_WIDTHS.map((rounding) =>
    drawPlane({ x, y: 0, z }, "#2b1d12", { opacity: 0.035, rounding }),
  );
  return layers.join("");
}

/** Places flat SVG content, drawn in metres with y up, at a point and facing the camera. */
function drawSprite(point, content, size = 1) {
  const scale = (size * FOCAL_LENGTH) / point[2];
  return `<g transform="translate(${projectPoint(point)}) scale(${scale} ${-scale})">${content}</g>`;
}

/** Returns start, start + step, and so on, below end. */
function createRange(start, end, step) {
  return Array.from(
    { length: Math.ceil((end - start) / step) },
    (_, index) => start + index * step,
  );
}

module.exports = {
  IMAGE_WIDTH,
  IMAGE_HEIGHT,
  shadeColor,
  drawPolygon,
  drawPlane,
  drawBox,
  drawFloorShadow,
  drawSprite,
  createRange,
};
