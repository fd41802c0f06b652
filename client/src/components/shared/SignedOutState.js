import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { EmptyState } from "./EmptyState";

/** Tells a guest what a tab is for, and offers Sign in. */
export function SignedOutState(emptyStateProps) {
  const requireSignIn = useRequireSignIn();
  return <EmptyState actionLabel="Sign in" onAction={requireSignIn} {...emptyStateProps} />;
}
