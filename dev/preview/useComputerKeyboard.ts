import { useEffect } from 'react';

import type { DigitKey, KeypadKey } from '../../src/services/LauncherWindow';
import type { SimulatedPhone } from '../phone/createSimulatedPhone';

function getKeypadKey({ key, repeat }: KeyboardEvent): KeypadKey | null {
  if (/^\d$/.test(key)) return repeat ? null : (key as DigitKey);
  if (key === 'Backspace') return 'backspace';
  return key === 'Enter' && !repeat ? 'ok' : null;
}

/** Sends the computer's digits, Backspace and Enter as hardware keys, Escape as Back, and Home. */
export function useComputerKeyboard(phone: SimulatedPhone): void {
  useEffect(() => {
    // Enter must still activate a control that the user reached with Tab.
    let isTabNavigating = false;

    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key === 'Tab') isTabNavigating = true;
      if (event.ctrlKey || event.metaKey || event.altKey) return;
      if (event.key === 'Escape') return phone.window.pressBack();
      if (event.target instanceof Element && event.target.matches('textarea, select, input'))
        return;
      if (event.key === 'Home') return phone.window.pressHome();

      const key = getKeypadKey(event);
      if (key === null || (key === 'ok' && isTabNavigating)) return;
      isTabNavigating = false;
      event.preventDefault();
      event.stopPropagation();
      phone.window.pressHardwareKey(key);
    }

    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [phone]);
}
