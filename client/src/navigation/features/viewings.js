/** @type {import("../routes").Feature} */
export const viewingsFeature = { screens: [] };
