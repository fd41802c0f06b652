const { createHash } = require("node:crypto");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { createDatabase, hasDatabase } = require("../dev/databaseAdministration");
const { createTemporaryEnvironment } = require("./temporaryEnvironment");

function hashSources(variant) {
  const hash = createHash("sha1").update(variant);
  for (const directoryName of ["migrations", "dev/seed"]) {
    const directory = path.join(__dirname, "..", directoryName);
    for (const name of fs.readdirSync(directory))
      hash.update(fs.readFileSync(path.join(directory, name)));
  }
  return hash.digest("hex").slice(0, 12);
}

/** Copies a prepared database and its files, preparing them first if the sources have changed. */
async function createCachedEnvironment(variant, prepareDatabase) {
  const templateName = `floorlark_template_${hashSources(variant)}`;
  const templateDirectory = path.join(os.tmpdir(), templateName);
  if (await hasDatabase(templateName)) {
    const environment = await createTemporaryEnvironment(templateName);
    fs.cpSync(templateDirectory, environment.variables.STORAGE_DIRECTORY, { recursive: true });
    return environment;
  }
  const environment = await createTemporaryEnvironment();
  await prepareDatabase(environment.variables);
  fs.cpSync(environment.variables.STORAGE_DIRECTORY, templateDirectory, { recursive: true });
  await createDatabase(templateName, environment.databaseName).catch(() => {});
  return environment;
}

module.exports = { createCachedEnvironment };
