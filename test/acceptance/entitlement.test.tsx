import { screen } from '@testing-library/react-native';

import type { BillingMode } from '../../dev/billing.fake';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/constants/time';
import { purchasePlan } from '../../src/features/premium/premiumThunks';
import { DEFAULT_SETTINGS } from '../../src/features/settings/settingsSchema';
import { selectSettings } from '../../src/features/settings/settingsSelectors';
import { settingsChanged } from '../../src/features/settings/settingsSlice';
import { PRODUCT_IDS } from '../../src/services/Billing';
import { renderLauncher, type RenderedLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import { addSampleStacks, listLiveWidgets } from './support/widgets';

const PREMIUM_SETTINGS = {
  theme: 'monochrome',
  font: 'inter',
  keypadColor: '#ff0000',
  labelSize: 'L',
} as const;

/** The user has chosen every Premium setting, and has begun to buy the yearly plan in `mode`. */
async function renderAfterPurchase(mode: BillingMode = 'succeed') {
  const app = await renderLauncher({ preparePhone: (phone) => phone.billing.setMode(mode) });
  await app.runAction(() => app.dispatch(settingsChanged(PREMIUM_SETTINGS)));
  await app.runAction(() => void app.dispatch(purchasePlan('yearly')));
  return app;
}

function resumeAfterDuration(
  { phone, runAction }: RenderedLauncher,
  durationMs: number,
): Promise<void> {
  return runAction(() => phone.window.runInBackground(() => phone.clock.skipTime(durationMs)));
}

async function expireSubscription(app: RenderedLauncher): Promise<void> {
  app.phone.billing.setPurchasedProducts([]);
  await resumeAfterDuration(app, DAY_MS);
}

const getCheckCount = ({ phone }: RenderedLauncher) =>
  phone.faults.getCallCount('billing.currentEntitlement');

function isPremiumFontShown(): boolean {
  const keyLetters = screen.getByText(/^abc$/i, { includeHiddenElements: true });
  return JSON.stringify(keyLetters.props.style).includes('Inter-');
}

describe('a free phone does not contact the store', () => {
  test('on resume, in the foreground, at a start or in Settings', async () => {
    const app = await renderLauncher();

    await resumeAfterDuration(app, 30 * DAY_MS);
    await app.runAction(() => app.phone.clock.skipTime(2 * DAY_MS));
    await app.restartProcess();
    await app.openRoute({ name: 'settings' });

    expect(app.phone.billing.getRequestCount()).toBe(0);
  });

  test.each(['cancelled', 'refused'] as const)('after a %s purchase', async (mode) => {
    const app = await renderAfterPurchase(mode);

    await resumeAfterDuration(app, 30 * DAY_MS);

    expect(getCheckCount(app)).toBe(0);
  });

  test('after its subscription has expired', async () => {
    const app = await renderAfterPurchase();
    await expireSubscription(app);

    await resumeAfterDuration(app, 30 * DAY_MS);

    expect(getCheckCount(app)).toBe(1);
  });
});

describe("a paying user's entitlement is checked", () => {
  test('on resume, at most once a day, also across a restart', async () => {
    const app = await renderAfterPurchase();

    await resumeAfterDuration(app, DAY_MS - MINUTE_MS);
    await app.restartProcess();
    expect(getCheckCount(app)).toBe(0);
    await resumeAfterDuration(app, MINUTE_MS);
    await resumeAfterDuration(app, 23 * HOUR_MS);

    expect(getCheckCount(app)).toBe(1);
  });

  test('once a day while the launcher stays in the foreground', async () => {
    const app = await renderAfterPurchase();

    for (let halfDayCount = 0; halfDayCount < 20; halfDayCount++) {
      await app.runAction(() => app.phone.clock.skipTime(DAY_MS / 2));
    }

    expect(getCheckCount(app)).toBe(10);
    expect(isPremiumFontShown()).toBe(true);
  });

  test('never in the background', async () => {
    const app = await renderAfterPurchase();
    await app.runAction(() => app.phone.screenLock.setLocked(true));

    await app.runAction(() => app.phone.clock.skipTime(3 * DAY_MS));

    expect(getCheckCount(app)).toBe(0);
  });

  test('an hour after a failed check, and not on each resume', async () => {
    const app = await renderAfterPurchase();
    app.phone.billing.setMode('offline');

    await resumeAfterDuration(app, DAY_MS);
    await resumeAfterDuration(app, HOUR_MS - MINUTE_MS);
    expect(getCheckCount(app)).toBe(1);
    await resumeAfterDuration(app, MINUTE_MS);

    expect(getCheckCount(app)).toBe(2);
  });
});

describe('an unsettled purchase', () => {
  test('unlocks nothing while pending, and is found at the next start once paid', async () => {
    const app = await renderAfterPurchase('pending');
    expect(isPremiumFontShown()).toBe(false);

    await app.runAction(() => app.phone.killProcess());
    app.phone.billing.settlePendingPurchases('paid');
    await app.restartProcess();

    expect(isPremiumFontShown()).toBe(true);
  });

  test('is found at the next start when the process died during the purchase', async () => {
    const app = await renderAfterPurchase('slow');

    await app.runAction(() => app.phone.killProcess());
    app.phone.billing.setMode('succeed');
    app.phone.billing.setPurchasedProducts([PRODUCT_IDS.yearly]);
    await app.restartProcess();

    expect(isPremiumFontShown()).toBe(true);
  });
});

describe('offline', () => {
  test('Premium is honoured for 7 days after the last check', async () => {
    const app = await renderAfterPurchase();
    app.phone.billing.setMode('offline');

    await resumeAfterDuration(app, 7 * DAY_MS);
    await app.restartProcess();
    expect(isPremiumFontShown()).toBe(true);
    await resumeAfterDuration(app, MINUTE_MS);

    expect(isPremiumFontShown()).toBe(false);
  });

  test('after 7 days the paywall offers a check, and no second purchase', async () => {
    const app = await renderAfterPurchase();
    app.phone.billing.setMode('offline');
    await resumeAfterDuration(app, 8 * DAY_MS);
    await app.openRoute({ name: 'paywall' });
    expect(screen.getByRole('heading', { name: 'Premium is paused' })).toBeOnTheScreen();
    expect(queryButton('Buy Lifetime')).toBeNull();

    app.phone.billing.setMode('succeed');
    await app.pressButton('Check again');

    expect(screen.getByRole('heading', { name: 'You have Premium' })).toBeOnTheScreen();
  });
});

describe('on expiry', () => {
  test('the Premium settings fall back to their defaults, and return with a renewal', async () => {
    const app = await renderAfterPurchase();

    await expireSubscription(app);
    await app.restartProcess();
    expect(selectSettings(app.getState())).toEqual(DEFAULT_SETTINGS);
    await app.openRoute({ name: 'paywall' });
    expect(screen.getByRole('heading', { name: 'Premium has ended' })).toBeOnTheScreen();
    await app.pressButton('Buy Lifetime');

    expect(selectSettings(app.getState())).toMatchObject(PREMIUM_SETTINGS);
  });

  test('the first 3 widgets stay live, and the fourth is locked until a renewal', async () => {
    const app = await renderAfterPurchase();
    await addSampleStacks(app, [['Forecast'], ['Steps'], ['Next event'], ['Balance']]);

    await expireSubscription(app);
    await app.openRoute({ name: 'widgetCenter' });
    expect(listLiveWidgets()).toEqual(['Forecast', 'Steps', 'Next event']);
    await app.pressButton('Unlock');
    await app.pressButton('Buy Lifetime');

    expect(listLiveWidgets()).toEqual(['Forecast', 'Steps', 'Next event', 'Balance']);
  });
});
