import { fromLivedIn } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

export const PREMIUM_SCENARIOS: Scenarios = {
  premium: fromLivedIn({ name: 'paywall' }),
  'premium-offline': fromLivedIn(({ phone }) => phone.billing.setMode('offline'), {
    name: 'paywall',
  }),
};
