export const listingEditorErrorMessages = {};
