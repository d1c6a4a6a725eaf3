export type HapticEffect = 'keyPress' | 'longPress' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
