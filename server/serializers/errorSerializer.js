function serializeError({ code, message, fields }) {
  return { code, message, ...(fields && { fields }) };
}

module.exports = { serializeError };
