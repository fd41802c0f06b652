/** @type {import("../routes").Feature} */
export const moderationFeature = { screens: [] };
