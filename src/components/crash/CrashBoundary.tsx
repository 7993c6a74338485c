import { Component, type ContextType, type PropsWithChildren, type ReactNode } from 'react';

import { DeviceServicesContext } from '@/lib/device';

import { CrashNotice } from './CrashNotice';

interface CrashBoundaryState {
  hasError: boolean;
}

/** Reports a render error and offers to mount its children again. */
export class CrashBoundary extends Component<PropsWithChildren, CrashBoundaryState> {
  static contextType = DeviceServicesContext;

  state: CrashBoundaryState = { hasError: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    const services = this.context as ContextType<typeof DeviceServicesContext>;
    services?.crashReporter.reportError(error);
    // After an error in the first render, nothing else would hide it.
    services?.hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasError: false })} />;
  }
}
