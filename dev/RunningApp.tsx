import { memo, useMemo, useSyncExternalStore } from 'react';

import { App } from '../src/App';
import type { LauncherRunner } from './launcherRunner';
import { getSafeAreaMetrics, type DisplaySize } from './phone/display';

interface RunningAppProps extends DisplaySize {
  runner: LauncherRunner;
}

/** Mounts the app anew for each process, and nothing while the process is dead. */
export const RunningApp = memo(function RunningApp({ runner, width, height }: RunningAppProps) {
  const launcher = useSyncExternalStore(runner.subscribe, runner.findLauncher);
  const startCount = useSyncExternalStore(runner.subscribe, runner.getStartCount);
  const metrics = useMemo(() => getSafeAreaMetrics({ width, height }), [width, height]);
  return launcher && <App key={startCount} launcher={launcher} safeAreaMetrics={metrics} />;
});
