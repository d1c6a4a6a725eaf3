import { setUpTests } from 'react-native-reanimated';

import { LOG_PREFIX } from '../../src/utils/logError';

setUpTests();

const printWarning = console.warn;

// Many tests inject failures, which the app logs. Those lines are recorded in the spy and not printed.
beforeEach(() => {
  jest
    .spyOn(console, 'warn')
    .mockClear()
    .mockImplementation((...values: unknown[]) => {
      if (!String(values[0]).startsWith(LOG_PREFIX)) printWarning(...values);
    });
});
