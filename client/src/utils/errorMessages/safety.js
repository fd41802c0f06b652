export const safetyErrorMessages = {};
