export const listingImportErrorMessages = {};
