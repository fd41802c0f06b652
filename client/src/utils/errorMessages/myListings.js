export const myListingsErrorMessages = {};
