import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import {
  createSimulatedPhone,
  type PhoneSnapshot,
  type SimulatedPhone,
} from '../phone/createSimulatedPhone';
import { generateApps } from '../phone/samples/apps';
import { LABEL_SETS } from '../phone/samples/labelSets';
import type { ClockOptions } from '../phone/systemClock.fake';
import type { QueryOptions } from './queryOptions';

function getComputerClock(): ClockOptions {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return { nowMs: Date.now(), timeFormat: { timeZone } };
}

/** A scenario starts at the phone's fixed default time, so that its screenshots are reproducible. */
export function openPhone(options: QueryOptions, snapshot?: PhoneSnapshot): SimulatedPhone {
  const { scenario, appCount, theme, fontScale, labels } = options;
  const phone = createSimulatedPhone({
    ...(scenario === null ? getComputerClock() : {}),
    apps: appCount === null ? undefined : generateApps(appCount),
    snapshot,
    sqlWasmUrl,
  });
  if (theme) phone.appearance.setAppearance({ colorScheme: theme === 'light' ? 'light' : 'dark' });
  if (fontScale) phone.appearance.setAppearance({ fontScale });
  if (labels) phone.apps.relabelApps(LABEL_SETS[labels]);
  return phone;
}
