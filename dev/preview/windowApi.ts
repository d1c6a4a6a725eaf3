import type { Launcher } from '../../src/startLauncher';
import { createBenchmarkApi, type BenchmarkApi } from '../benchmark/createBenchmarkApi';
import type { LauncherRunner } from '../launcherRunner';
import type { SimulatedPhone } from '../phone/createSimulatedPhone';
import { SCENARIO_NAMES } from '../scenarios/scenarios';

declare global {
  interface Window {
    phone: SimulatedPhone;
    benchmark: BenchmarkApi;
    /** The launcher of the current process. */
    readonly launcher: Launcher;
    preview: {
      /** Resolves when the launcher has started and the scenario has run. */
      ready: Promise<void>;
      scenarioNames: string[];
      restartProcess: () => Promise<void>;
    };
  }
}

/** For end-to-end tests, benchmarks and the browser's console. */
export function exposeOnWindow(
  phone: SimulatedPhone,
  runner: LauncherRunner,
  ready: Promise<void>,
): void {
  window.phone = phone;
  window.benchmark = createBenchmarkApi(phone, runner);
  window.preview = {
    ready,
    scenarioNames: SCENARIO_NAMES,
    restartProcess: () => runner.restartLauncher().ready,
  };
  Object.defineProperty(window, 'launcher', { get: runner.getLauncher });
}
