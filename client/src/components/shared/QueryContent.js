import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { SkeletonList } from "./SkeletonList";

/**
 * Renders `children(data)` once `query` has data, even stale data. Until then it renders the
 * offline state, the error state or `skeleton`.
 */
export function QueryContent({ query, skeleton = <SkeletonList />, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title="You're offline"
        message="This will load as soon as you're back online."
      />
    );
  }
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return skeleton;
}
