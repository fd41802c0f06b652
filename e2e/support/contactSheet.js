const fs = require("node:fs/promises");
const path = require("node:path");
const { pathToFileURL } = require("node:url");
const { PHONE_SIZES } = require("./phoneSizes");

const SCENARIOS_PER_SHEET = 4;
const STYLE = `
  body { margin: 0; font: 600 16px Inter, system-ui, sans-serif; color: #334155; }
  section { display: flex; gap: 24px; width: max-content; padding: 16px 24px; background: #dbe2ea; }
  figure { display: flex; flex-direction: column; gap: 12px; margin: 0; }
  img { border-radius: 24px; }`;

function getScreenshotName(scenarioName, { width, height }) {
  return `${scenarioName}-${width}x${height}.png`;
}

/** Writes index.html with every scenario at every size, and each row of it as sheet-N.png. */
async function writeContactSheet({ browser, outputDirectory, scenarioNames }) {
  const rows = [];
  for (let index = 0; index < scenarioNames.length; index += SCENARIOS_PER_SHEET) {
    const figures = scenarioNames.slice(index, index + SCENARIOS_PER_SHEET).map(renderFigure);
    rows.push(`<section>${figures.join("")}</section>`);
  }
  const indexPath = path.join(outputDirectory, "index.html");
  await fs.writeFile(indexPath, `<!doctype html><style>${STYLE}</style>${rows.join("\n")}`);

  const page = await browser.newPage();
  await page.goto(pathToFileURL(indexPath).href);
  for (const [index, row] of (await page.locator("section").all()).entries()) {
    await row.screenshot({ path: path.join(outputDirectory, `sheet-${index + 1}.png`) });
  }
  await page.close();
  return rows.length;
}

function renderFigure(scenarioName) {
  const images = PHONE_SIZES.map(
    (size) => `<img src="${getScreenshotName(scenarioName, size)}" width="${size.width}" alt="">`,
  );
  return `<figure><figcaption>${scenarioName}</figcaption>${images.join("")}</figure>`;
}

module.exports = { getScreenshotName, writeContactSheet };
