import { useCallback, useEffect, useRef, useState } from 'react';

import { MAX_PASSKEY_LENGTH, MIN_PASSKEY_LENGTH } from '../../features/vault/vaultConfig';
import { useServices } from '../../hooks/useServices';
import type { KeypadKey } from '../../services/LauncherWindow';

/** Collects the digits of one passkey. They are discarded after a submit, and in the background. */
export function usePasskeyInput(onSubmit: (passkey: string) => Promise<void>, isDisabled: boolean) {
  const { launcherWindow } = useServices();
  // A ref, because several keys can arrive before the next render.
  const input = useRef({ digits: '', isSubmitting: false });
  const [digitCount, setDigitCount] = useState(0);

  const setDigits = useCallback((digits: string) => {
    input.current.digits = digits;
    setDigitCount(digits.length);
  }, []);
  const handleClear = useCallback(() => setDigits(''), [setDigits]);
  useEffect(() => launcherWindow.subscribeToForeground(handleClear), [handleClear, launcherWindow]);

  const submitDigits = async () => {
    input.current.isSubmitting = true;
    await onSubmit(input.current.digits);
    input.current.isSubmitting = false;
    setDigits('');
  };

  const handleKeyPress = (key: KeypadKey) => {
    const { digits, isSubmitting } = input.current;
    if (isDisabled || isSubmitting) return;
    if (key === 'backspace') setDigits(digits.slice(0, -1));
    else if (key !== 'ok') setDigits((digits + key).slice(0, MAX_PASSKEY_LENGTH));
    else if (digits.length >= MIN_PASSKEY_LENGTH) void submitDigits();
  };

  return { digitCount, handleKeyPress, handleClear };
}
