/** @type {import("../routes").Feature} */
export const listingDetailFeature = { screens: [] };
