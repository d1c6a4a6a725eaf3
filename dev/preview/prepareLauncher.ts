import type { LauncherRunner } from '../launcherRunner';
import type { SimulatedPhone } from '../phone/createSimulatedPhone';
import { enableMonochrome } from '../scenarios/baseStates';
import { createScenarioContext } from '../scenarios/ScenarioContext';
import { DEFAULT_SCENARIO_NAME, getScenario } from '../scenarios/scenarios';
import type { QueryOptions } from './queryOptions';

/** Starts the launcher and, unless the phone was restored, runs a scenario on its empty storage. */
export async function prepareLauncher(
  phone: SimulatedPhone,
  runner: LauncherRunner,
  options: QueryOptions,
  isRestored: boolean,
): Promise<void> {
  const context = createScenarioContext(phone, runner);
  await context.restartProcess();
  if (options.theme === 'monochrome') await enableMonochrome(context);
  if (!isRestored) await getScenario(options.scenario ?? DEFAULT_SCENARIO_NAME)(context);
}
