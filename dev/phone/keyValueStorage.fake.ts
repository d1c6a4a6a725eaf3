import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import type { Disk } from './disk';
import type { PhoneContext } from './PhoneContext';

export function createFakeKeyValueStorage(
  context: PhoneContext,
  disk: Disk,
  storeName: 'keyValueStorage' | 'secureStorage',
) {
  const state = context.createState<{ values: Record<string, string> }>(storeName, { values: {} });

  const service: KeyValueStorage = {
    async getItem(key) {
      disk.assertReadable(storeName);
      return state.values[key] ?? null;
    },

    async setItem(key, value) {
      disk.beginWrite(storeName);
      state.values[key] = value;
    },

    async removeItem(key) {
      disk.beginWrite(storeName);
      delete state.values[key];
    },
  };

  const controls = {
    getValues: () => ({ ...state.values }),
    setValue: (key: string, value: string) => context.updateState(state.values, { [key]: value }),
    clearValues: () => context.updateState(state, { values: {} }),

    /** Truncates every value to half its length, as an interrupted write would. */
    corruptValues(): void {
      for (const [key, value] of Object.entries(state.values)) {
        controls.setValue(key, value.slice(0, value.length / 2));
      }
    },
  };

  return { service, controls };
}
