import type { ScreenRoute } from '../../features/navigation/routes';

const MIN_SWIPE_DISTANCE = 40;

interface Swipe {
  translationX: number;
  translationY: number;
}

export function getSwipeRoute({ translationX, translationY }: Swipe): ScreenRoute | null {
  if (Math.hypot(translationX, translationY) < MIN_SWIPE_DISTANCE) return null;
  if (Math.abs(translationY) > Math.abs(translationX)) {
    return { name: translationY < 0 ? 'quickGlance' : 'notificationCenter' };
  }
  return translationX < 0 ? { name: 'widgetCenter' } : null;
}
