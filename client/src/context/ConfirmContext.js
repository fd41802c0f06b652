import { createContext, useContext } from "react";

export const ConfirmContext = createContext(null);

/**
 * Returns a function that opens a `ConfirmDialog` and resolves to whether the user confirmed.
 *
 * @returns {(dialog: {title: string, message: string, confirmLabel: string,
 *   cancelLabel?: string | null, destructive?: boolean}) => Promise<boolean>}
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
