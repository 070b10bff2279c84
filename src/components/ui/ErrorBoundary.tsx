import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from './ErrorState';

type ErrorBoundaryProps = { children: ReactNode };
type ErrorBoundaryState = { hasError: boolean };

/** Replaces a subtree that failed to render with an error state that can remount it. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 bg-background">
        <ErrorState
          title="Something went wrong"
          message="Lightstack couldn’t show this screen. Your photos and uploads are safe."
          onRetry={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}
