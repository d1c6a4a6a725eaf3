import type { SystemAppearance } from '../services/SystemAppearance';
import { NativeSystemAppearance } from '../specs/NativeSystemAppearance';
import { createStableReader } from './createStableReader';
import { toUnsubscribe } from './toUnsubscribe';

export const systemAppearance: SystemAppearance = {
  getSnapshot: createStableReader(() => NativeSystemAppearance.getSnapshot()),
  subscribe: (listener) =>
    toUnsubscribe(NativeSystemAppearance.onConfigurationChanged(() => listener())),
};
