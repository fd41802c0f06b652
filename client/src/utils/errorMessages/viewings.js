export const viewingsErrorMessages = {};
