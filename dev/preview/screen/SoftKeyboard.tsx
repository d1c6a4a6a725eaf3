import { useEffect } from 'react';

import type { SimulatedPhone } from '../../phone/createSimulatedPhone';
import { GESTURE_BAR_HEIGHT } from '../../phone/display';

const MAX_KEYBOARD_HEIGHT = 280;
const MAX_HEIGHT_RATIO = 0.42;
const KEY_ROWS = [[...'qwertyuiop'], [...'asdfghjkl'], [...'zxcvbnm'], [' ']];

/** react-native-web renders `showSoftInputOnFocus={false}` as the manual keyboard policy. */
const SOFT_INPUT_SELECTOR =
  '#app :is(input, textarea):not([type=checkbox], [inputmode=none], [virtualkeyboardpolicy=manual])';

const hasSoftInputFocus = () => document.activeElement?.matches(SOFT_INPUT_SELECTOR) ?? false;

interface SoftKeyboardProps {
  phone: SimulatedPhone;
  isEnabled: boolean;
  displayHeight: number;
}

/** Takes the room of Android's keyboard while a text input has focus. The computer does the typing. */
export function SoftKeyboard({ phone, isEnabled, displayHeight }: SoftKeyboardProps) {
  useEffect(() => {
    if (!isEnabled) return;
    const openHeight = Math.min(MAX_KEYBOARD_HEIGHT, Math.round(displayHeight * MAX_HEIGHT_RATIO));
    const listening = new AbortController();
    const listenerOptions = { capture: true, signal: listening.signal };

    function openOnFocus(): void {
      if (hasSoftInputFocus()) phone.window.setKeyboardHeight(openHeight);
    }

    // Not on blur: a press blurs the input before its click, and the pressed control would move.
    function closeAfterInteraction(): void {
      requestAnimationFrame(() => hasSoftInputFocus() || phone.window.setKeyboardHeight(0));
    }

    document.addEventListener('focusin', openOnFocus, listenerOptions);
    document.addEventListener('click', openOnFocus, listenerOptions);
    document.addEventListener('click', closeAfterInteraction, listenerOptions);
    document.addEventListener('keyup', closeAfterInteraction, listenerOptions);
    openOnFocus();
    return () => {
      listening.abort();
      phone.window.setKeyboardHeight(0);
    };
  }, [phone, isEnabled, displayHeight]);

  const height = phone.window.getKeyboardHeight();
  if (height === 0) return null;

  return (
    <div
      className="soft-keyboard"
      style={{ height: height + GESTURE_BAR_HEIGHT }}
      aria-hidden
      // Keeps the focus in the text input.
      onMouseDown={(event) => event.preventDefault()}
    >
      {KEY_ROWS.map((keys) => (
        <div key={keys.join('')}>
          {keys.map((key) => (
            <span key={key}>{key}</span>
          ))}
        </div>
      ))}
    </div>
  );
}
