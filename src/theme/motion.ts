export const PRESSED_SCALE = 0.95;
/** The threshold ends the spring once its movement is below a pixel. */
export const PRESS_SPRING = { mass: 0.5, stiffness: 520, damping: 18, energyThreshold: 1e-3 };
export const LAYER_SPRING = { mass: 0.8, stiffness: 380, damping: 32, overshootClamping: true };
export const EXIT_DURATION_MS = 140;
export const LONG_PRESS_DELAY_MS = 400;
