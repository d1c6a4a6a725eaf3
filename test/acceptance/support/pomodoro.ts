import { DEFAULT_NOW_MS } from '../../../dev/phone/systemClock.fake';
import { MINUTE_MS } from '../../../src/constants/time';
import {
  renderLauncher,
  type RenderedLauncher,
  type RenderLauncherOptions,
} from '../../renderLauncher';

/** The minutes after the start at which the phases of a default cycle end. */
export const PHASE_END_MINUTES = [25, 30, 55, 60, 85, 90, 115, 130];

export async function renderDeskClock(options?: RenderLauncherOptions) {
  const app = await renderLauncher(options);
  await app.openRoute({ name: 'pomodoro' });
  return app;
}

/** The desk clock, with the first focus phase started at 09:41. */
export async function renderRunningTimer(options?: RenderLauncherOptions) {
  const app = await renderDeskClock(options);
  await app.pressButton('Start timer');
  return app;
}

/** Moves the clocks in one step, which spares a render for each second. */
export function skipMinutes({ phone, runAction }: RenderedLauncher, minutes: number) {
  return runAction(() => phone.clock.skipTime(minutes * MINUTE_MS));
}

const getMinuteOffset = (timeMs: number) => (timeMs - DEFAULT_NOW_MS) / MINUTE_MS;

export function listPendingAlertMinutes({ phone }: RenderedLauncher): number[] {
  return phone.timerAlerts.listPendingAlerts().map(({ endsAt }) => getMinuteOffset(endsAt));
}

export function listFiredAlertMinutes({ phone }: RenderedLauncher): number[] {
  return phone.timerAlerts.listFiredAlerts().map(({ firedAt }) => getMinuteOffset(firedAt));
}
