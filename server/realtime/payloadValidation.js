const Ajv = require("ajv/dist/2020");
const addFormats = require("ajv-formats");
const { schemas } = require("../config/contract");
const { ValidationError } = require("../domain/errors");

// Strict mode would reject OpenAPI's own keywords, such as `components`.
const ajv = addFormats(new Ajv({ strict: false }));
ajv.addSchema({ components: { schemas } }, "contract");

/**
 * Throws a ValidationError unless `payload` matches the contract's schema `schemaName`.
 * @param {string} schemaName
 * @param {unknown} payload
 */
function validatePayload(schemaName, payload) {
  const matchesSchema = ajv.getSchema(`contract#/components/schemas/${schemaName}`);
  if (!matchesSchema(payload)) {
    throw new ValidationError(
      { payload: "invalid" },
      ajv.errorsText(matchesSchema.errors, { dataVar: "payload" }),
    );
  }
}

module.exports = { validatePayload };
