export const listingDetailErrorMessages = {};
