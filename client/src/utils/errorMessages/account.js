export const accountErrorMessages = {};
