const fs = require("node:fs");
const path = require("node:path");
const YAML = require("yaml");

function readYamlFile(...segments) {
  return YAML.parse(fs.readFileSync(path.join(__dirname, "..", ...segments), "utf8"));
}

const apiDocument = readYamlFile("openapi.yaml");
for (const fileName of fs.readdirSync(path.join(__dirname, "../openapi"))) {
  const fragment = readYamlFile("openapi", fileName);
  for (const [route, operations] of Object.entries(fragment.paths ?? {})) {
    apiDocument.paths[route] = { ...apiDocument.paths[route], ...operations };
  }
  for (const [section, entries] of Object.entries(fragment.components ?? {})) {
    apiDocument.components[section] = { ...apiDocument.components[section], ...entries };
  }
}

module.exports = { apiDocument, schemas: apiDocument.components.schemas };
