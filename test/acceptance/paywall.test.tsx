import { screen } from '@testing-library/react-native';

import { SLOW_REPLY_MS, type BillingMode } from '../../dev/billing.fake';
import { purchasePlan } from '../../src/features/premium/premiumThunks';
import { PRODUCT_IDS } from '../../src/services/Billing';
import { renderLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import { pressControl } from './support/forms';

const UNREACHABLE_MESSAGE = /^Can't reach Google Play/;

async function renderPaywall(mode: BillingMode = 'succeed') {
  const app = await renderLauncher({ preparePhone: (phone) => phone.billing.setMode(mode) });
  await app.openRoute({ name: 'paywall' });
  return app;
}

async function renderPendingPurchase() {
  const app = await renderPaywall('pending');
  await app.pressButton('Buy Lifetime');
  return app;
}

const queryHeading = (name: string) => screen.queryByRole('heading', { name });

describe('prices', () => {
  test('come from the store, and nothing can be bought before they arrive', async () => {
    const app = await renderPaywall('slow');
    expect(screen.queryByText(/€/)).toBeNull();
    expect(queryButton('Buy Lifetime')).toBeDisabled();

    await app.advanceTime(SLOW_REPLY_MS);

    expect(screen.getByRole('radio', { name: /Yearly/ })).toHaveTextContent(/€4\.99/);
    expect(screen.getByRole('radio', { name: /Lifetime/ })).toHaveTextContent(/€12\.99/);
  });

  test('can be requested again when the store was unreachable', async () => {
    const app = await renderPaywall('offline');
    expect(screen.getByText(UNREACHABLE_MESSAGE)).toBeOnTheScreen();

    app.phone.billing.setMode('succeed');
    await app.pressButton('Try again');

    expect(queryButton('Buy Lifetime')).toBeEnabled();
  });
});

describe('a purchase', () => {
  test('of the lifetime plan shows its status, with no subscription to manage', async () => {
    const app = await renderPaywall();

    await app.pressButton('Buy Lifetime');

    expect(screen.getByText('Thank you. It is yours for life:')).toBeOnTheScreen();
    expect(queryButton('Manage subscription')).toBeNull();
  });

  test('of the yearly plan links to the subscription in Google Play', async () => {
    const app = await renderPaywall();

    await pressControl(app, 'radio', /Yearly/);
    await app.pressButton('Subscribe yearly');
    await app.pressButton('Manage subscription');

    expect(app.phone.window.getOpenedApp()?.target).toContain(`sku=${PRODUCT_IDS.yearly}`);
  });

  test.each<[BillingMode, RegExp]>([
    ['cancelled', /^Purchase cancelled/],
    ['refused', /^Google Play couldn't complete this/],
    ['offline', UNREACHABLE_MESSAGE],
  ])('in the mode "%s" shows a message and leaves the status unchanged', async (mode, message) => {
    const app = await renderPaywall();
    app.phone.billing.setMode(mode);

    await app.pressButton('Buy Lifetime');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(queryButton('Buy Lifetime')).toBeEnabled();
  });

  test('in progress ignores a second tap and Restore, then completes', async () => {
    const app = await renderPaywall();
    app.phone.billing.setMode('slow');
    await app.pressButton('Buy Lifetime');
    const requestCount = app.phone.billing.getRequestCount();

    await app.pressButton('Buy Lifetime');
    await app.pressButton('Restore purchase');
    // A tap can also arrive before the render that disables the button.
    await app.runAction(() => app.dispatch(purchasePlan('lifetime')));
    await app.advanceTime(SLOW_REPLY_MS);

    expect(app.phone.billing.getRequestCount()).toBe(requestCount);
    expect(queryHeading('You have Premium')).toBeOnTheScreen();
  });

  test('whose result was lost is found on resume, which also removes the error', async () => {
    const app = await renderPaywall();
    app.phone.faults.failNextCall('billing.purchase', 'UNAVAILABLE');
    await app.pressButton('Buy Lifetime');

    await app.runAction(() =>
      app.phone.window.runInBackground(() =>
        app.phone.billing.setPurchasedProducts([PRODUCT_IDS.lifetime]),
      ),
    );

    expect(queryHeading('You have Premium')).toBeOnTheScreen();
    expect(screen.queryByText(UNREACHABLE_MESSAGE)).toBeNull();
  });

  test('is not undone by the late answer to an earlier check', async () => {
    const app = await renderLauncher();
    const deliverReplies = app.phone.billing.suspendEntitlementReplies();
    await app.openRoute({ name: 'paywall' });
    await app.pressButton('Buy Lifetime');

    await app.runAction(deliverReplies);

    expect(queryHeading('You have Premium')).toBeOnTheScreen();
  });
});

describe('a pending purchase', () => {
  test('says so when it is checked again', async () => {
    const app = await renderPendingPurchase();

    await app.pressButton('Check again');

    expect(queryHeading('Payment pending')).toBeOnTheScreen();
    expect(screen.getByText("The payment hasn't gone through yet.")).toBeOnTheScreen();
  });

  test.each([
    ['paid', 'You have Premium'],
    ['declined', 'Make it yours'],
  ] as const)('that is %s changes the title to "%s"', async (outcome, title) => {
    const app = await renderPendingPurchase();

    await app.runAction(() => app.phone.billing.settlePendingPurchases(outcome));

    expect(queryHeading(title)).toBeOnTheScreen();
  });

  test('that is paid during an earlier check is not lost', async () => {
    const app = await renderPendingPurchase();
    const deliverReplies = app.phone.billing.suspendEntitlementReplies();
    await app.runAction(() => app.phone.window.runInBackground(() => {}));

    await app.runAction(() => app.phone.billing.settlePendingPurchases('paid'));
    await app.runAction(deliverReplies);

    expect(queryHeading('You have Premium')).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  test('finds a purchase made on another phone', async () => {
    const app = await renderPaywall();
    app.phone.billing.setPurchasedProducts([PRODUCT_IDS.yearly]);

    await app.pressButton('Restore purchase');

    expect(screen.getByText('Your purchase is restored.')).toBeOnTheScreen();
    expect(queryHeading('You have Premium')).toBeOnTheScreen();
  });

  test.each<[BillingMode, RegExp]>([
    ['succeed', /^No purchase was found/],
    ['offline', UNREACHABLE_MESSAGE],
  ])('with no purchase, in the mode "%s", shows one message', async (mode, message) => {
    const app = await renderPaywall(mode);

    await app.pressButton('Restore purchase');

    expect(screen.getAllByText(message)).toHaveLength(1);
  });
});
