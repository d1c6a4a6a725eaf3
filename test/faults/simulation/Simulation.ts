import { WORK_PROFILE_ID, type AppDefinition } from '../../../dev/phone/packageManager';
import type { AppEntry } from '../../../src/features/apps/appEntry';
import { selectAppEntries } from '../../../src/features/apps/appsSelectors';
import type { HeadlessLauncher } from '../startHeadlessLauncher';
import type { AcknowledgedFacts } from './facts';

/** Few, so that random steps meet on the same app. */
export const APPS: AppDefinition[] = [
  { name: 'Phone', linkPrefixes: ['tel:'] },
  { name: 'Chat', linkPrefixes: ['chat:'] },
  { name: 'Weather' },
  { name: 'Chess', isOnSdCard: true },
  { name: 'Timesheet', profileId: WORK_PROFILE_ID },
];

export interface Simulation extends HeadlessLauncher {
  facts: AcknowledgedFacts;
  /** Selects an item from the current step's random number. */
  pickItem: <Item>(items: readonly Item[]) => Item;
  /** Unique to the current step. */
  text: string;
  isStoreContactAllowed: boolean;
}

export type Step = (simulation: Simulation) => unknown;

/** A step on a random installed app. */
export function withInstalledApp(step: (simulation: Simulation, name: string) => unknown): Step {
  return (simulation) => {
    const { name } = simulation.pickItem(APPS);
    return simulation.phone.apps.isInstalled(name) ? step(simulation, name) : undefined;
  };
}

/** A step on the launcher's entry for a random installed app. */
export function withAppEntry(step: (simulation: Simulation, entry: AppEntry) => unknown): Step {
  return withInstalledApp((simulation, name) => {
    const entry = selectAppEntries(simulation.getState()).find(({ label }) => label === name);
    return entry && step(simulation, entry);
  });
}
