import { useCallback, useState } from "react";
import { ConfirmContext } from "../../context/ConfirmContext";
import { ConfirmDialog } from "./ConfirmDialog";

/** Hosts the dialog that `useConfirm` opens. */
export function ConfirmProvider({ children }) {
  // The request outlives `isVisible`, so that its text remains during the fade-out.
  const [request, setRequest] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  const confirm = useCallback(
    (dialogProps) =>
      new Promise((resolve) => {
        setRequest({ dialogProps, resolve });
        setIsVisible(true);
      }),
    [],
  );

  function resolveRequest(isConfirmed) {
    setIsVisible(false);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <ConfirmDialog
          {...request.dialogProps}
          visible={isVisible}
          onConfirm={() => resolveRequest(true)}
          onCancel={() => resolveRequest(false)}
        />
      )}
    </ConfirmContext>
  );
}
