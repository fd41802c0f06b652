import { Component } from "react";
import { EmptyState } from "./EmptyState";

/** Replaces a tree that threw during render with a message; "Try again" remounts the tree. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError?.(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;

    return (
      <EmptyState
        icon="alert-triangle"
        tone="error"
        title="Something went wrong"
        message="Floorlark ran into a problem. Your drafts and unsent messages are still on this phone."
        actionLabel="Try again"
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}
