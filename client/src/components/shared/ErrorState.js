import { useAnnouncement } from "../../hooks/useAnnouncement";
import { getErrorMessage } from "../../utils/errorMessages/getErrorMessage";
import { EmptyState } from "./EmptyState";

/** Fills the space of content that failed to load: the cause in the user's words, and Retry. */
export function ErrorState({ error, onRetry, title = "That didn't load" }) {
  const message = getErrorMessage(error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon="alert-triangle"
      tone="error"
      title={title}
      message={message}
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}
