const path = require("node:path");
const { PHOTO_PATH } = require("../support/fixtures");

const SPREADSHEET_PATH = path.join(__dirname, "../fixtures/units.csv");

function defineScenario(name, runSteps) {
  return {
    name,
    user: "provider",
    async run({ app }) {
      await app.open("/my-listings");
      await app.tap("Import");
      await runSteps(app);
    },
  };
}

module.exports = [
  defineScenario("import", (app) => app.waitForText("List a whole building")),
  defineScenario("import-preview", async (app) => {
    await app.pickFiles("Choose file", [SPREADSHEET_PATH]);
    await app.waitForText("Import 2 listings");
  }),
  defineScenario("import-unreadable-file", async (app) => {
    await app.pickFiles("Choose file", [PHOTO_PATH]);
    await app.waitForText(/save it/i);
  }),
  defineScenario("import-offline", (app) => app.setOffline(true)),
];
