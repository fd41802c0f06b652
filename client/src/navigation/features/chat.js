/** @type {import("../routes").Feature} */
export const chatFeature = { screens: [] };
