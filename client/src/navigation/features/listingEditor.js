/** @type {import("../routes").Feature} */
export const listingEditorFeature = { screens: [] };
