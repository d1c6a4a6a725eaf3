import { useCallback } from 'react';

import { Keypad } from '../../components/keypad/Keypad';
import { inputCleared } from '../../features/search/searchSlice';
import { pressHomeKey } from '../../features/search/searchThunks';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import type { KeypadKey } from '../../services/LauncherWindow';
import { useDeferredHasInput } from './useDeferredHasInput';

export function HomeKeypad() {
  const dispatch = useAppDispatch();
  const hasInput = useDeferredHasInput();
  const handleKeyPress = useCallback((key: KeypadKey) => dispatch(pressHomeKey(key)), [dispatch]);
  const handleClear = useCallback(() => void dispatch(inputCleared()), [dispatch]);
  useHardwareKeys(handleKeyPress);

  return (
    <Keypad
      actionKey={hasInput ? 'ok' : 'menu'}
      hasInput={hasInput}
      onKeyPress={handleKeyPress}
      onClear={handleClear}
    />
  );
}
