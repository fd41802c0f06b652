export const myListingsErrorMessages = {
  listing_status_conflict: "This listing's status has just changed. Check it and try again.",
};
