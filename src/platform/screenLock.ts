import type { ScreenLock } from '../services/ScreenLock';
import { NativeScreenLock } from '../specs/NativeScreenLock';
import { callNative } from './callNative';

export const screenLock: ScreenLock = {
  lockScreen: () => callNative(() => NativeScreenLock.lockScreen()),
};
