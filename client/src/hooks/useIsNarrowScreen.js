import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 375;

/** Whether a line holds less text than on a regular phone, due to its width or the text size. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
