export const deviceErrorMessages = {};
