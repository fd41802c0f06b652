const { cleanUpCheckDocuments } = require("../screening/checkDocuments");

module.exports = {
  name: "checkDocumentCleanup",
  schedule: "43 * * * *",
  run: cleanUpCheckDocuments,
};
