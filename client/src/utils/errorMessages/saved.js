export const savedErrorMessages = {};
