import type { ReactNode } from 'react';
import {
  initialWindowMetrics,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';

interface SafeAreaRootProps {
  /** Measured when undefined. */
  metrics: Metrics | undefined;
  children: ReactNode;
}

export function SafeAreaRoot({ metrics, children }: SafeAreaRootProps) {
  if (!metrics) {
    return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>;
  }
  return (
    <SafeAreaFrameContext value={metrics.frame}>
      <SafeAreaInsetsContext value={metrics.insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
