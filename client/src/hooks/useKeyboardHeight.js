import { useKeyboardState } from "react-native-keyboard-controller";

const getVisibleHeight = (keyboard) => (keyboard.isVisible ? keyboard.height : 0);

export function useKeyboardHeight() {
  return useKeyboardState(getVisibleHeight);
}
