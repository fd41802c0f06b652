/** @type {import("../routes").Feature} */
export const notificationsFeature = { screens: [] };
