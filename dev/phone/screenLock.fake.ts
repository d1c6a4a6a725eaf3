import type { ScreenLock } from '../../src/services/ScreenLock';
import type { Foreground } from './foreground';
import type { FakePermissions } from './permissions.fake';

export function createFakeScreenLock(permissions: FakePermissions, foreground: Foreground) {
  const service: ScreenLock = {
    async lockScreen() {
      const canLock = permissions.controls.isGranted('accessibility');
      if (canLock) foreground.setScreenLocked(true);
      return canLock;
    },
  };

  const controls = {
    isLocked: foreground.isScreenLocked,
    setLocked: foreground.setScreenLocked,
  };

  return { service, controls };
}
