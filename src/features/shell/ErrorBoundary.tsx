import { Component, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { LogError } from '@/services/errorLog';

interface Props {
  logError: LogError;
  children: ReactNode;
}

/** Replaces a crashed screen with a button that mounts `children` anew. */
export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.logError('Rendering', error);
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="cloudy-night-outline"
          title="Something went wrong"
          message="That screen couldn’t be shown. Your charts and settings are safe."
          action={{ label: 'Back to the sky', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
