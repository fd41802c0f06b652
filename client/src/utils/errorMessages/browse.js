export const browseErrorMessages = {};
