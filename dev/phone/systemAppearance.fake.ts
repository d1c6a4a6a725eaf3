import type { AppearanceSnapshot, SystemAppearance } from '../../src/services/SystemAppearance';
import { createEmitter, type PhoneContext } from './PhoneContext';

const DEFAULT_APPEARANCE: AppearanceSnapshot = {
  colorScheme: 'dark',
  fontScale: 1,
  paletteColor: '#3a7f8c',
};

export function createFakeSystemAppearance(
  context: PhoneContext,
  initialAppearance?: Partial<AppearanceSnapshot>,
) {
  const changes = createEmitter();
  const state = context.createState('appearance', {
    snapshot: { ...DEFAULT_APPEARANCE, ...initialAppearance },
  });

  const service: SystemAppearance = {
    getSnapshot: () => state.snapshot,
    subscribe: changes.subscribe,
  };

  const controls = {
    getAppearance: () => state.snapshot,

    setAppearance(update: Partial<AppearanceSnapshot>): void {
      context.updateState(state, { snapshot: { ...state.snapshot, ...update } });
      changes.emit();
    },
  };

  return { service, controls };
}
