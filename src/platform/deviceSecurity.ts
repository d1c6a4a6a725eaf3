import type { DeviceSecurity } from '../services/DeviceSecurity';
import { NativeDeviceSecurity } from '../specs/NativeDeviceSecurity';
import { callNative } from './callNative';

export const deviceSecurity: DeviceSecurity = {
  createUuid: () => NativeDeviceSecurity.createUuid(),
  createSalt: () => callNative(() => NativeDeviceSecurity.createSalt()),
  derivePasskeyHash: (passkey, saltHex, iterationCount) =>
    callNative(() => NativeDeviceSecurity.derivePasskeyHash(passkey, saltHex, iterationCount)),
  confirmScreenLock: (title) => callNative(() => NativeDeviceSecurity.confirmScreenLock(title)),
};
