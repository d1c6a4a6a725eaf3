import { DAY_MS } from '../../src/constants/time';
import { checkEntitlement, purchasePlan } from '../../src/features/premium/premiumThunks';
import type { Plan } from '../../src/services/Billing';
import type { BillingMode } from '../billing.fake';
import type { LauncherDriver } from '../launcherDriver';
import { fromFreshInstall, fromSampleData, runSteps } from './defineScenario';
import type { ScenarioContext, Scenarios } from './ScenarioContext';

const PAYWALL_ROUTE = { name: 'paywall' } as const;

export const buyPlan =
  (plan: Plan) =>
  ({ dispatch }: LauncherDriver) =>
    dispatch(purchasePlan(plan));

export async function expireSubscription({ phone, dispatch }: LauncherDriver): Promise<void> {
  phone.billing.setPurchasedProducts([]);
  await dispatch(checkEntitlement());
}

const setBillingMode =
  (mode: BillingMode) =>
  ({ phone }: LauncherDriver) =>
    phone.billing.setMode(mode);

const pressOnPaywall = (name: string) =>
  runSteps(PAYWALL_ROUTE, async ({ waitForText, pressControl }: ScenarioContext) => {
    await waitForText('€');
    await pressControl(name);
  });

/** The preview's monochrome theme starts with a purchase, which would hide the plans. */
const fromFreePlan: typeof fromFreshInstall = (...steps) =>
  fromFreshInstall(expireSubscription, ...steps);

export const PREMIUM_SCENARIOS: Scenarios = {
  premium: fromSampleData(expireSubscription, PAYWALL_ROUTE),
  'premium-loading': fromFreePlan(
    ({ phone }) => phone.faults.suspendCalls('billing.getProducts'),
    PAYWALL_ROUTE,
  ),
  'premium-offline': fromFreePlan(setBillingMode('offline'), PAYWALL_ROUTE),
  'premium-buying': fromFreePlan(
    ({ phone }) => phone.faults.suspendCalls('billing.purchase'),
    pressOnPaywall('Buy Lifetime'),
  ),
  'premium-cancelled': fromFreePlan(setBillingMode('cancelled'), pressOnPaywall('Buy Lifetime')),
  'premium-refused': fromFreePlan(setBillingMode('refused'), pressOnPaywall('Buy Lifetime')),
  'premium-pending': fromFreePlan(setBillingMode('pending'), pressOnPaywall('Buy Lifetime')),
  'premium-nothing-to-restore': fromFreePlan(pressOnPaywall('Restore purchase')),
  'premium-yearly': fromFreePlan(buyPlan('yearly'), PAYWALL_ROUTE),
  'premium-lifetime': fromFreePlan(buyPlan('lifetime'), PAYWALL_ROUTE),
  'premium-expired': fromFreePlan(buyPlan('yearly'), expireSubscription, PAYWALL_ROUTE),
  'premium-unverified': fromFreePlan(
    buyPlan('yearly'),
    setBillingMode('offline'),
    ({ phone }) => phone.clock.skipTime(8 * DAY_MS),
    PAYWALL_ROUTE,
  ),
};
