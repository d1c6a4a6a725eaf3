import { createLauncherDriver } from '../launcherDriver';
import type { LauncherRunner } from '../launcherRunner';
import type { SimulatedPhone } from '../phone/createSimulatedPhone';
import { pageActions } from './pageActions';

export function createScenarioContext(phone: SimulatedPhone, runner: LauncherRunner) {
  return {
    ...createLauncherDriver(phone, runner),
    ...pageActions,
    restartProcess: () => runner.restartLauncher().ready,
  };
}

export type ScenarioContext = ReturnType<typeof createScenarioContext>;

/** Runs on a fresh install, after the launcher has started and while it shows onboarding. */
export type Scenario = (context: ScenarioContext) => Promise<void> | void;

export type Scenarios = Record<string, Scenario>;
