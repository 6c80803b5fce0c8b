import { Component } from 'react';

import ErrorState from './ErrorState.js';

/** Replaces children that throw with an error state, which `renderFrame` places on a screen. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { renderFrame, children } = this.props;
    if (!this.state.hasError) return children;

    return renderFrame(
      <ErrorState
        title="Something went wrong"
        message="Everything you saved is safe. If it happens again, close Keyrail and reopen it."
        onRetry={() => this.setState({ hasError: false })}
      />,
    );
  }
}

export default ErrorBoundary;
