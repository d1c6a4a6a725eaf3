import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import initSqlJs from 'sql.js';

import { createLauncherDriver } from '../dev/launcherDriver';
import { createLauncherRunner } from '../dev/launcherRunner';
import {
  createSimulatedPhone,
  type SimulatedPhone,
  type SimulatedPhoneOptions,
} from '../dev/phone/createSimulatedPhone';
import { DISPLAY_SIZES } from '../dev/phone/display';
import { RunningApp } from '../dev/RunningApp';
import type { Route } from '../src/features/navigation/routes';
import { onboardingSkipped } from '../src/features/onboarding/onboardingSlice';

export interface RenderLauncherOptions extends SimulatedPhoneOptions {
  isOnboardingCompleted?: boolean;
  /** Runs before the launcher first starts. */
  preparePhone?: (phone: SimulatedPhone) => unknown;
}

const renderedPhones: SimulatedPhone[] = [];

afterEach(() => {
  renderedPhones.splice(0).forEach((phone) => act(() => phone.killProcess()));
});

/** Advances the phone's clocks and runs the timers that become due. */
async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Runs `action` on the phone or the store, then everything that it causes without time passing.
 * A promise that `action` returns is awaited, so it must not wait for a dialog or a timer.
 */
async function runAction(action: () => unknown): Promise<void> {
  await act(async () => void (await action()));
  await advanceTime(0);
}

/** A key acts on touch-down through a native gesture, so it is pressed as TalkBack presses it. */
function activateKey(label: string, actionName: 'activate' | 'longpress'): Promise<void> {
  const key = within(screen.getByTestId('keypad')).getByRole('button', { name: label });
  return runAction(() => fireEvent(key, 'accessibilityAction', { nativeEvent: { actionName } }));
}

async function pressDigits(digits: string): Promise<void> {
  for (const digit of digits) await activateKey(digit, 'activate');
}

function fireButtonEvent(name: string | RegExp, eventName: 'press' | 'longPress'): Promise<void> {
  const button = screen.getByRole('button', { name });
  // A handler's promise may wait for a system dialog, so it is not awaited.
  return runAction(() => void fireEvent(button, eventName));
}

/** The accessible names of Home's results, first result first. */
function getResultLabels(): string[] {
  return screen
    .queryAllByTestId('result')
    .map(({ props }) => String(props['aria-label'] ?? props.accessibilityLabel));
}

/** Renders the whole app on a simulated phone, under Jest's fake timers. */
export async function renderLauncher({
  isOnboardingCompleted = true,
  preparePhone,
  ...phoneOptions
}: RenderLauncherOptions = {}) {
  // Once SQLite is loaded, no service needs real time to answer.
  await initSqlJs();
  jest.useFakeTimers();

  const phone = createSimulatedPhone(phoneOptions);
  const runner = createLauncherRunner(phone);
  const driver = createLauncherDriver(phone, runner);
  const restartProcess = () => runAction(runner.restartLauncher);
  renderedPhones.push(phone);

  await preparePhone?.(phone);
  await restartProcess();
  if (isOnboardingCompleted) await runAction(() => driver.dispatch(onboardingSkipped()));
  render(<RunningApp runner={runner} {...DISPLAY_SIZES.phone} />);
  await advanceTime(0);

  return {
    ...driver,
    /** The launcher of the running process. Read it again after a restart. */
    get launcher() {
      return runner.getLauncher();
    },
    getResultLabels,
    advanceTime,
    runAction,
    restartProcess,
    pressDigits,
    pressKey: (label: 'Delete' | 'OK' | 'Menu') => activateKey(label, 'activate'),
    longPressKey: (label: 'Delete') => activateKey(label, 'longpress'),
    pressButton: (name: string | RegExp) => fireButtonEvent(name, 'press'),
    longPressButton: (name: string | RegExp) => fireButtonEvent(name, 'longPress'),
    pressHome: () => runAction(() => phone.window.pressHome()),
    pressBack: () => runAction(() => phone.window.pressBack()),
    answerDialog: (answer: string | null) => runAction(() => phone.dialogs.answerDialog(answer)),
    openRoute: (route: Route) => runAction(() => driver.openRoute(route)),
  };
}

export type RenderedLauncher = Awaited<ReturnType<typeof renderLauncher>>;
