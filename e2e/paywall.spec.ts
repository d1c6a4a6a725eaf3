import { DISPLAY_SIZES } from '../dev/phone/display';
import { expect, test } from './fixtures';

test.use({ viewport: DISPLAY_SIZES.small });

test('with large text on a small phone, Buy and its price need no scrolling', async ({
  page,
  openScenario,
}) => {
  await openScenario('premium', { fontScale: '2' });

  await expect(page.getByRole('button', { name: 'Buy Lifetime' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('€12.99')).toBeInViewport({ ratio: 1 });
});

test('with large text on a small phone, a refused purchase shows its message', async ({
  page,
  openScenario,
}) => {
  await openScenario('premium-refused', { fontScale: '2' });

  await expect(page.getByText(/^Google Play couldn't complete this/)).toBeInViewport({ ratio: 1 });
});
