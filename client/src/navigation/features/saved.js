/** @type {import("../routes").Feature} */
export const savedFeature = { screens: [] };
