import { useEffect, useEffectEvent } from 'react';

import type { KeypadKey } from '../services/LauncherWindow';
import { useLayer } from './useLayer';
import { useServices } from './useServices';

/** Receives the physical keys of a keypad phone while the enclosing layer is on top. */
export function useHardwareKeys(onKeyPress: (key: KeypadKey) => void): void {
  const { launcherWindow } = useServices();
  const { isTop } = useLayer();
  const handleKeyPress = useEffectEvent(onKeyPress);

  useEffect(() => {
    if (!isTop) return undefined;
    return launcherWindow.subscribeToHardwareKeys((key) => handleKeyPress(key));
  }, [isTop, launcherWindow]);
}
