/** @type {import("../routes").Feature} */
export const screeningFeature = { screens: [] };
