const axe = require("axe-core");

const REPORTED_IMPACTS = ["serious", "critical"];
const MAX_HTML_LENGTH = 200;

/** Runs axe-core on a page and returns one line for each serious or critical violation. */
async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
  return violations
    .filter(({ impact }) => REPORTED_IMPACTS.includes(impact))
    .map(describeViolation);
}

function describeViolation({ id, nodes }) {
  const [{ html, failureSummary }] = nodes;
  const element = html.replace(/ (class|style)="[^"]*"/g, "").slice(0, MAX_HTML_LENGTH);
  return `axe ${id} on ${nodes.length} element(s), first ${element} ${failureSummary.replace(/\s+/g, " ")}`;
}

module.exports = { findAccessibilityViolations };
