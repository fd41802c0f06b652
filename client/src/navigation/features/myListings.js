/** @type {import("../routes").Feature} */
export const myListingsFeature = { screens: [] };
