export const chatErrorMessages = {};
