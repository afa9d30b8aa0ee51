import { Component } from 'react';

import ErrorState from './ErrorState';

/** Catches render errors. The stores live above it, so starting again loses no saved data. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorState
        title="Something went wrong"
        message="Everything you saved is still here."
        actionLabel="Back to my packets"
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}

export default ErrorBoundary;
