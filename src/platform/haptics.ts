import { trigger } from 'react-native-haptic-feedback';

import type { HapticEffect, Haptics } from '../services/Haptics';

// `reject` would suit an error, but exists only from Android 11.
const FEEDBACK_TYPES = {
  keyPress: 'keyboardTap',
  longPress: 'longPress',
  error: 'notificationError',
} as const satisfies Record<HapticEffect, string>;

export const haptics: Haptics = {
  playEffect: (effect) => trigger(FEEDBACK_TYPES[effect]),
};
