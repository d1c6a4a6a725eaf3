import { getSwipeRoute } from './getSwipeRoute';

test.each([
  [0, -120, 'quickGlance'],
  [0, 120, 'notificationCenter'],
  [-120, 0, 'widgetCenter'],
  [-80, -120, 'quickGlance'],
  [-120, 80, 'widgetCenter'],
])('a swipe by (%i, %i) opens %s', (translationX, translationY, name) => {
  expect(getSwipeRoute({ translationX, translationY })).toEqual({ name });
});

test.each([
  ['to the right', 120, 0],
  ['shorter than 40 dp', 0, -39],
])('a swipe %s opens nothing', (_case, translationX, translationY) => {
  expect(getSwipeRoute({ translationX, translationY })).toBeNull();
});
