const { getFirstName } = require("../domain/names");

/** What one party of a chat or a viewing request sees of the other. */
function serializeParty(profile) {
  return { id: profile.id, firstName: getFirstName(profile) };
}

module.exports = { serializeParty };
