const { ValidationError } = require("../domain/errors");
const { isStorableText } = require("../domain/text");

function rejectUnstorableText(request, response, next) {
  const entries = [...Object.entries(request.query), ...Object.entries(request.body ?? {})];
  const invalidEntry = entries.find(([, value]) => !isStorableText(value));
  if (invalidEntry) throw new ValidationError({ [invalidEntry[0]]: "invalid_characters" });
  next();
}

module.exports = { rejectUnstorableText };
