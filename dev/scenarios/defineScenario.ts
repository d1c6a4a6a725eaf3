import type { Route } from '../../src/features/navigation/routes';
import { setUpFreshInstall } from './baseStates';
import { setUpSampleData } from './sampleData';
import type { Scenario, ScenarioContext } from './ScenarioContext';

/** A route to open, or a function to run. */
type Step = Route | ((context: ScenarioContext) => unknown);

export function runSteps(...steps: Step[]): Scenario {
  return async (context) => {
    for (const step of steps) {
      if (typeof step === 'function') await step(context);
      else context.openRoute(step);
    }
  };
}

export const fromSampleData = (...steps: Step[]) => runSteps(setUpSampleData, ...steps);
export const fromFreshInstall = (...steps: Step[]) => runSteps(setUpFreshInstall, ...steps);

/** A step that saves the settings, runs `injectFault` and starts a new process. */
export const createRestartStep =
  (injectFault: (phone: ScenarioContext['phone']) => void) =>
  async ({ phone, flushPersistedState, restartProcess }: ScenarioContext) => {
    await flushPersistedState();
    injectFault(phone);
    await restartProcess();
  };
