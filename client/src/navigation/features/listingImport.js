/** @type {import("../routes").Feature} */
export const listingImportFeature = { screens: [] };
