import type { HapticEffect, Haptics } from '../../src/services/Haptics';

export function createFakeHaptics() {
  const effectCounts: Record<HapticEffect, number> = { keyPress: 0, longPress: 0, error: 0 };

  const service: Haptics = {
    playEffect(effect) {
      effectCounts[effect] += 1;
    },
  };

  return { service, controls: { getEffectCount: (effect: HapticEffect) => effectCounts[effect] } };
}
