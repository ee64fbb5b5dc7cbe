import { Component, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lightTheme } from '../../constants';
import { useStrings } from '../../hooks/useStrings';
import { ErrorState } from './ErrorState';

interface ErrorBoundaryState {
  hasError: boolean;
}

function RenderErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const { common } = useStrings();
  return (
    <View style={styles.fallback}>
      <ErrorState title={common.crashTitle} message={common.crashMessage} onRetry={onRetry} />
    </View>
  );
}

/** Replaces a subtree that threw during rendering with a message whose Retry mounts it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({ fallback: { flex: 1, backgroundColor: lightTheme.background } });
