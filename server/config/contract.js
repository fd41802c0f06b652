const fs = require("node:fs");
const path = require("node:path");
const YAML = require("yaml");

const apiDocument = YAML.parse(fs.readFileSync(path.join(__dirname, "../openapi.yaml"), "utf8"));

module.exports = { apiDocument, schemas: apiDocument.components.schemas };
