import type { ScreenLock } from '../../src/services/ScreenLock';
import type { Foreground } from './foreground';
import type { FakePermissions } from './permissions.fake';

export function createFakeScreenLock(permissions: FakePermissions, foreground: Foreground) {
  let isServiceConnected = true;

  const service: ScreenLock = {
    async lockScreen() {
      const canLock = isServiceConnected && permissions.controls.isGranted('accessibility');
      if (canLock) foreground.setScreenLocked(true);
      return canLock;
    },
  };

  const controls = {
    isLocked: foreground.isScreenLocked,
    setLocked: foreground.setScreenLocked,

    /** The accessibility service can be enabled in Android's settings and yet not connected. */
    setServiceConnected(isConnected: boolean): void {
      isServiceConnected = isConnected;
    },
  };

  return { service, controls };
}
