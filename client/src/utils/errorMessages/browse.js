export const browseErrorMessages = {
  reversed_range: "The minimum can't be above the maximum.",
};
