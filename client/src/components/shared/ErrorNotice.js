import { getErrorMessage } from "../../utils/errorMessages/getErrorMessage";
import { Notice } from "./Notice";

/**
 * A failed request in the user's words; renders nothing without `error`. `onRetry` is offered
 * only when repeating the same request can succeed.
 */
export function ErrorNotice({ error, onRetry, style }) {
  if (!error) return null;

  return (
    <Notice
      tone="error"
      icon="alert-circle"
      message={getErrorMessage(error)}
      actionLabel="Retry"
      onAction={error.isTransient ? onRetry : undefined}
      style={style}
    />
  );
}
