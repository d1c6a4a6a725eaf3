import { ServiceError, type ServiceErrorCode } from '../../src/services/ServiceError';
import type { PhoneContext } from './PhoneContext';

export const STORE_NAMES = ['database', 'keyValueStorage', 'secureStorage'] as const;
type StoreName = (typeof STORE_NAMES)[number];

interface DiskState {
  isFull: boolean;
  unreadableStores: Partial<Record<StoreName, boolean>>;
}

/** The faults that the three stores share. A write is one transaction, `setItem` or `removeItem`. */
export function createDisk(context: PhoneContext, killProcess: () => void) {
  const state = context.createState<DiskState>('disk', {
    isFull: false,
    unreadableStores: {},
  });
  let writeCount = 0;
  let writeFault: { writeNumber: number; effect: ServiceErrorCode | 'kill' } | null = null;

  function assertReadable(storeName: StoreName): void {
    if (state.unreadableStores[storeName]) {
      throw new ServiceError('UNKNOWN', `${storeName} is unreadable`);
    }
  }

  /** Throws when the write must not be applied. */
  function beginWrite(storeName: StoreName): void {
    writeCount += 1;
    if (writeFault?.writeNumber === writeCount) {
      const { effect } = writeFault;
      if (effect === 'kill') killProcess();
      const errorCode = effect === 'kill' ? 'UNKNOWN' : effect;
      throw new ServiceError(errorCode, `Injected fault at write ${writeCount}, to ${storeName}`);
    }
    assertReadable(storeName);
    if (state.isFull) throw new ServiceError('STORAGE_FULL', 'The disk is full');
  }

  const controls = {
    getWriteCount: () => writeCount,
    isFull: () => state.isFull,
    setFull: (isFull: boolean) => context.updateState(state, { isFull }),
    isUnreadable: (storeName: StoreName) => state.unreadableStores[storeName] ?? false,

    /** Reads and writes of `storeName` reject, and its data is preserved. */
    setUnreadable: (storeName: StoreName, isUnreadable: boolean) =>
      context.updateState(state.unreadableStores, { [storeName]: isUnreadable }),

    /** Rejects one write and does not apply it. `writeNumber` 1 is the next write. */
    failAtWrite(writeNumber: number, errorCode: ServiceErrorCode = 'STORAGE_FULL'): void {
      writeFault = { writeNumber: writeCount + writeNumber, effect: errorCode };
    },

    /** Kills the process just before a write is applied. `writeNumber` 1 is the next write. */
    killAtWrite(writeNumber: number): void {
      writeFault = { writeNumber: writeCount + writeNumber, effect: 'kill' };
    },

    clearWriteFault(): void {
      writeFault = null;
    },
  };

  return { assertReadable, beginWrite, controls };
}

export type Disk = ReturnType<typeof createDisk>;
