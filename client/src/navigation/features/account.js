/** @type {import("../routes").Feature} */
export const accountFeature = { screens: [] };
