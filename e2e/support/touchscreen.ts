import type { Locator, Page } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 800;
const DOUBLE_TAP_INTERVAL_MS = 60;
const SWIPE_DISTANCE = 220;
const SWIPE_STEP_COUNT = 10;
const SWIPE_STEP_INTERVAL_MS = 12;

const DIRECTIONS = {
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
};

interface Point {
  x: number;
  y: number;
}

/** A point of the viewport, or the centre of an element. */
type TouchTarget = Locator | Point;

async function findPoint(target: TouchTarget): Promise<Point> {
  if ('x' in target) return target;
  // The trial waits until the element is stable and not covered, and scrolls it into view.
  await target.hover({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target.toString()} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Sends touches through Chromium's input pipeline, so that hit testing and scrolling are real. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);

  async function dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: points });
  }

  async function pressPoint(point: Point, durationMs = 0): Promise<void> {
    if (durationMs === 0) {
      // Sent together, so that a slow machine does not turn the tap into a long press.
      await Promise.all([dispatchTouch('touchStart', [point]), dispatchTouch('touchEnd', [])]);
      return;
    }
    await dispatchTouch('touchStart', [point]);
    await page.waitForTimeout(durationMs);
    await dispatchTouch('touchEnd', []);
  }

  const tap = async (target: TouchTarget) => pressPoint(await findPoint(target));

  return {
    tap,

    longPress: async (target: TouchTarget) =>
      pressPoint(await findPoint(target), LONG_PRESS_DURATION_MS),

    /** Puts one finger on each target in turn, and lifts none. */
    async holdFingers(targets: TouchTarget[]): Promise<void> {
      const points = [];
      for (const target of targets)
        points.push({ ...(await findPoint(target)), id: points.length });
      for (let count = 1; count <= points.length; count++) {
        await dispatchTouch('touchStart', points.slice(0, count));
      }
    },

    async doubleTap(target: TouchTarget): Promise<void> {
      const point = await findPoint(target);
      await pressPoint(point);
      await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
      await pressPoint(point);
    },

    async swipe(from: TouchTarget, direction: keyof typeof DIRECTIONS, distance = SWIPE_DISTANCE) {
      const start = await findPoint(from);
      const { x, y } = DIRECTIONS[direction];
      await dispatchTouch('touchStart', [start]);
      for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
        const offset = (distance * step) / SWIPE_STEP_COUNT;
        await page.waitForTimeout(SWIPE_STEP_INTERVAL_MS);
        await dispatchTouch('touchMove', [{ x: start.x + x * offset, y: start.y + y * offset }]);
      }
      await dispatchTouch('touchEnd', []);
    },

    async tapDigits(digits: string): Promise<void> {
      for (const digit of digits) {
        await tap(page.getByRole('button', { name: digit, exact: true }));
      }
    },
  };
}

export type Touchscreen = Awaited<ReturnType<typeof createTouchscreen>>;
