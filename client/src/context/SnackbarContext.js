import { createContext, useContext } from "react";

export const SnackbarContext = createContext(null);

/** @returns {(message: string, action?: {actionLabel: string, onAction: () => void}) => void} */
export function useSnackbar() {
  return useContext(SnackbarContext);
}
