import type { SystemClock } from '../services/SystemClock';
import { NativeSystemClock } from '../specs/NativeSystemClock';
import { createStableReader } from './createStableReader';
import { toUnsubscribe } from './toUnsubscribe';

export const systemClock: SystemClock = {
  getNowMs: () => Date.now(),
  getMonotonicTime: () => NativeSystemClock.getMonotonicTime(),
  getTimeFormat: createStableReader(() => NativeSystemClock.getTimeFormat()),
  subscribe: (listener) => toUnsubscribe(NativeSystemClock.onTimeChanged(() => listener())),
};
