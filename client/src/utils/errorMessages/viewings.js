export const viewingsErrorMessages = {
  "slots.slot_too_soon": "A time you chose is too soon.",
  "slots.slot_too_far": "A time you chose is too far ahead.",
  "slots.slot_duplicate": "Two of these times are the same.",
  "chosenSlot.slot_passed": "That time has passed. Choose another one.",
  own_listing: "This is your own listing.",
  listing_unavailable: "This space isn't available right now.",
  screening_incomplete: "Complete your screening profile first. You'll find it under Account.",
  viewing_status_conflict: "This request has changed. You're now seeing the latest.",
  viewing_already_rated: "You've already rated this viewing.",
};
