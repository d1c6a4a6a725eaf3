import type { Route } from '../../src/features/navigation/routes';
import { setUpFreshInstall, setUpLivedIn } from './baseStates';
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

export const fromLivedIn = (...steps: Step[]) => runSteps(setUpLivedIn, ...steps);
export const fromFreshInstall = (...steps: Step[]) => runSteps(setUpFreshInstall, ...steps);
