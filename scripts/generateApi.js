// Generates the app's API types and constants from server/openapi.yaml.
// With --check, it writes nothing and fails if a generated file is stale.
const fs = require("node:fs");
const path = require("node:path");
const { apiDocument } = require("../server/config/contract");

const OUTPUT_DIRECTORY = path.join(__dirname, "../client/src/services/api");
const HEADER = "// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n\n";
const LIMIT_KEYWORDS = [
  "minLength",
  "maxLength",
  "minimum",
  "exclusiveMinimum",
  "maximum",
  "minItems",
  "maxItems",
  "pattern",
];

const { schemas } = apiDocument.components;

/** Flattens `$ref`, `allOf` and the `anyOf` of a nullable value into one schema. */
function flattenSchema(schema) {
  const referencedSchemas = schema.$ref ? [resolveReference(schema.$ref)] : [];
  const parts = [...referencedSchemas, ...(schema.allOf ?? []), ...(schema.anyOf ?? [])];
  return Object.assign({}, ...parts.map(flattenSchema), schema);
}

function resolveReference(reference) {
  const keys = reference.split("/").slice(1);
  return keys.reduce((node, key) => node[key], apiDocument);
}

/** Converts an extension keyword to a constant name: "x-max-bytes" becomes "maxBytes". */
function convertKeyword(keyword) {
  return keyword.replace(/^x-/, "").replace(/-(.)/g, (match, letter) => letter.toUpperCase());
}

function pickLimits(schema) {
  return Object.fromEntries(
    Object.entries(flattenSchema(schema))
      .filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword) || keyword.startsWith("x-"))
      .map(([keyword, value]) => [convertKeyword(keyword), value]),
  );
}

/** Maps each value of `object`, and omits the results that are empty. */
function mapNonEmpty(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object)
      .map(([key, value]) => [key, mapValue(value)])
      .filter(([, result]) => Object.keys(result).length > 0),
  );
}

function generateConstants() {
  const enums = mapNonEmpty(schemas, (schema) => schema.enum ?? []);
  const limits = mapNonEmpty(schemas, (schema) => ({
    ...pickLimits(schema),
    ...mapNonEmpty(flattenSchema(schema).properties ?? {}, pickLimits),
  }));
  return [
    `export const ENUMS = ${JSON.stringify(enums, null, 2)};\n`,
    `export const LIMITS = ${JSON.stringify(limits, null, 2)};\n`,
  ].join("\n");
}

async function generateTypes() {
  const { default: convertToAst, astToString } = await import("openapi-typescript");
  return astToString(await convertToAst(structuredClone(apiDocument)));
}

async function main() {
  const generators = { "constants.js": generateConstants, "schema.d.ts": generateTypes };
  for (const [fileName, generateSource] of Object.entries(generators)) {
    const filePath = path.join(OUTPUT_DIRECTORY, fileName);
    const source = HEADER + (await generateSource());
    if (!process.argv.includes("--check")) {
      fs.writeFileSync(filePath, source);
    } else if (fs.readFileSync(filePath, "utf8") !== source) {
      console.error(`${fileName} is stale. Run npm run generate:api.`);
      process.exitCode = 1;
    }
  }
}

main();
