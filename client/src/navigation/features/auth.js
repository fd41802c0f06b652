/** @type {import("../routes").Feature} */
export const authFeature = { screens: [] };
