const { PHOTO_PATH } = require("../support/fixtures");

const BUILDING_PATH = require.resolve("../fixtures/building.csv");
const FAULTY_UNITS_PATH = require.resolve("../fixtures/units.csv");

function defineScenario(name, runSteps) {
  return {
    name,
    user: "new",
    async run({ app }) {
      await app.open("/my-listings");
      await app.tap("Import");
      await runSteps(app);
    },
  };
}

async function previewFile(app, filePath) {
  await app.pickFiles("Choose file", [filePath]);
  await app.waitForText("Check import");
}

async function importBuilding(app) {
  await previewFile(app, BUILDING_PATH);
  await app.tap("Import 60 listings");
  await app.waitForText("60 selected");
}

async function addBuildingPhotos(app) {
  await importBuilding(app);
  await app.tap("Photos");
  await app.pickFiles("Choose from library", [PHOTO_PATH, PHOTO_PATH]);
}

module.exports = [
  defineScenario("import", (app) => app.waitForText("List a whole building")),
  defineScenario("import-offline", (app) => app.setOffline(true)),
  defineScenario("import-unreadable-file", async (app) => {
    await app.pickFiles("Choose file", [PHOTO_PATH]);
    await app.waitForText(/save it/i);
  }),
  defineScenario("import-preview", (app) => previewFile(app, BUILDING_PATH)),
  defineScenario("import-warnings", (app) => previewFile(app, FAULTY_UNITS_PATH)),
  defineScenario("import-row-errors", async (app) => {
    await previewFile(app, FAULTY_UNITS_PATH);
    await app.tap("Needs a fix 1");
  }),
  defineScenario("import-selected-drafts", importBuilding),
  defineScenario("import-same-photos", addBuildingPhotos),
  defineScenario("import-submitted", async (app) => {
    await addBuildingPhotos(app);
    await app.tap("Apply to 60 listings");
    await app.tap("Submit 60");
    await app.waitForText("Pending 60");
  }),
];
