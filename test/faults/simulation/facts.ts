import { selectAppEntries } from '../../../src/features/apps/appsSelectors';
import { selectFolders } from '../../../src/features/folders/foldersSelectors';
import { selectPins } from '../../../src/features/library/librarySelectors';
import { selectShortcuts } from '../../../src/features/shortcuts/shortcutsSelectors';
import { selectIsPackageHidden } from '../../../src/features/vault/vaultSlice';
import { selectStacks } from '../../../src/features/widgets/widgetsSelectors';
import type { RootState } from '../../../src/store/types';

export const DATABASE_KINDS = ['alias', 'pin', 'folder', 'shortcut', 'todo', 'widget'] as const;
export const SETTINGS_KINDS = ['setting', 'entitlement'] as const;
type FactKind = (typeof DATABASE_KINDS | typeof SETTINGS_KINDS)[number] | 'hidden';

/** One thing that the user has set, such as the alias of the app `name`. */
interface Fact {
  kind: FactKind;
  name: string;
  value: unknown;
}

export function readFactValue(state: RootState, { kind, name }: Fact): unknown {
  const app = selectAppEntries(state).find(({ label }) => label === name);
  switch (kind) {
    case 'alias':
      return app?.alias;
    case 'pin':
      return selectPins(state).indexOf(app?.id ?? '');
    case 'hidden':
      return !app || selectIsPackageHidden(state)(app);
    case 'folder':
      return selectFolders(state).some((folder) => folder.name === name);
    case 'shortcut':
      return selectShortcuts(state).some(({ label }) => label === name);
    case 'todo':
      return state.todos.some(({ text }) => text === name);
    case 'widget':
      return selectStacks(state).some(({ widgets }) => widgets.some(({ id }) => id === name));
    case 'setting':
      return state.settings[name as keyof RootState['settings']];
    case 'entitlement':
      return state.entitlement.status;
  }
}

/** The test's own model of what the launcher has told the user is saved. */
export class AcknowledgedFacts {
  private facts: Fact[] = [];

  listFacts(kinds: readonly FactKind[]): Fact[] {
    return this.facts.filter(({ kind }) => kinds.includes(kind));
  }

  removeFacts(isMatch: (fact: Fact) => boolean): void {
    this.facts = this.facts.filter((fact) => !isMatch(fact));
  }

  removeFactsOfKinds(kinds: readonly FactKind[]): void {
    this.removeFacts(({ kind }) => kinds.includes(kind));
  }

  /** Until `saving` resolves true, the old value and the new one are both correct. */
  async recordFact(fact: Fact, saving: Promise<boolean> | boolean): Promise<void> {
    this.removeFacts(({ kind, name }) => kind === fact.kind && name === fact.name);
    if (await saving) this.facts.push(fact);
  }
}
