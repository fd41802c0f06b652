/** @type {import("../routes").Feature} */
export const safetyFeature = { screens: [] };
