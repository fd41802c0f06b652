export const savedErrorMessages = {
  too_many_favourites: "Your Saved list is full. Remove a space to save this one.",
  too_many_saved_searches: "You can't save more searches. Delete one in Saved to add this one.",
};
