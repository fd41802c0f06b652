/** @type {import("../routes").Feature} */
export const browseFeature = { screens: [] };
