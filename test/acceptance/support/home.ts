import { screen } from '@testing-library/react-native';

import { getT9Code } from '../../../src/features/search/t9';
import type { RenderedLauncher } from '../../renderLauncher';

export async function openItemActions(app: RenderedLauncher, label: string): Promise<void> {
  await app.pressHome();
  await app.pressDigits(getT9Code(label).slice(0, 3));
  await app.longPressButton(label);
}

/** Opens the app from its result, and returns to Home. */
export async function launchByKeypad(app: RenderedLauncher, label: string): Promise<void> {
  await app.pressDigits(getT9Code(label).slice(0, 3));
  await app.pressButton(label);
  await app.pressHome();
}

export async function pinToSlot(app: RenderedLauncher, label: string, slotNumber: number) {
  await openItemActions(app, label);
  await app.pressButton(new RegExp(`^Pin to slot ${slotNumber}`));
  await app.pressHome();
}

/** The results for `digits`, typed on a cleared Home. */
export async function searchByDigits(app: RenderedLauncher, digits: string): Promise<string[]> {
  await app.pressHome();
  await app.pressDigits(digits);
  const labels = app.getResultLabels();
  await app.pressHome();
  return labels;
}

export function queryTypedDigits() {
  return screen.queryByTestId('typed-digits');
}
