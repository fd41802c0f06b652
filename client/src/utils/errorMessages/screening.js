export const screeningErrorMessages = {};
