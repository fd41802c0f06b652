const path = require("node:path");
const { importPostalFile } = require("../services/places/postalImport");
const { runCommand, runWithDatabase } = require("./command");

const USAGE = `Usage: npm run import-postal-codes -- replace|add FILE
  replace  Replaces the postal table with another country's GeoNames file.
  add      Adds a territory's GeoNames file. Its country code serves as the state.`;

runCommand(async () => {
  const [mode, fileName] = process.argv.slice(2);
  if (!["replace", "add"].includes(mode) || !fileName) throw new Error(USAGE);

  // npm runs scripts in the package directory, and sets INIT_CWD to the caller's.
  const filePath = path.resolve(process.env.INIT_CWD ?? "", fileName);
  const { postalCodeCount, placeCount } = await runWithDatabase(
    process.env.DATABASE_URL,
    (context) => importPostalFile(context, { filePath, mode }),
  );
  console.log(`Imported ${postalCodeCount} postal codes in ${placeCount} places.`);
});
