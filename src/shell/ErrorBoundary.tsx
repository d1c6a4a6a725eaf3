import { Component, type ReactNode } from 'react';

import { CrashScreen } from '../screens/crash/CrashScreen';
import type { Launcher } from '../startLauncher';
import { homePressed } from '../store/events';
import { logError } from '../utils/logError';

interface ErrorBoundaryProps {
  launcher: Launcher;
  children: ReactNode;
}

/** A launcher that crashes leaves the phone with no home screen, so this always offers a way out. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidMount() {
    this.reportFailedStart();
  }

  private reportFailedStart() {
    this.props.launcher.ready.catch((error: unknown) => {
      logError('Starting the launcher', error);
      this.setState({ hasError: true });
    });
  }

  private readonly handleRetry = () => {
    // The screen that failed would fail again, so the retry starts from Home.
    this.props.launcher.store.dispatch(homePressed());
    this.setState({ hasError: false });
    this.reportFailedStart();
  };

  override render() {
    return this.state.hasError ? <CrashScreen onRetry={this.handleRetry} /> : this.props.children;
  }
}
