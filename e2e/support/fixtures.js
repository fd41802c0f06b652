const path = require("node:path");

// A JPEG is valid both as a listing photo and as a background check document.
const PHOTO_PATH = path.resolve(__dirname, "../fixtures/office.jpg");

module.exports = { PHOTO_PATH };
