import initSqlJs from 'sql.js';

import { createLauncherDriver } from '../../dev/launcherDriver';
import { createLauncherRunner } from '../../dev/launcherRunner';
import {
  createSimulatedPhone,
  type SimulatedPhone,
  type SimulatedPhoneOptions,
} from '../../dev/phone/createSimulatedPhone';

interface HeadlessLauncherOptions extends SimulatedPhoneOptions {
  /** Runs before the launcher first starts. */
  preparePhone?: (phone: SimulatedPhone) => unknown;
}

let currentPhone: SimulatedPhone | null = null;

function disposePhone(): void {
  currentPhone?.killProcess();
  // Frees SQLite's WebAssembly memory, which the garbage collector does not.
  currentPhone?.database.deleteFile();
  currentPhone = null;
}

afterEach(disposePhone);

/**
 * Runs `action` and everything that it causes without time passing. Resolves undefined if the
 * action is still pending then, as it is when the process was killed during it.
 */
async function runAction<Result>(action: () => Result): Promise<Awaited<Result> | undefined> {
  const result = action();
  const idle = jest.advanceTimersByTimeAsync(0).then(() => undefined);
  try {
    return await Promise.race([result, idle]);
  } finally {
    // Also after a rejection: an advance that outlives its fake clock never ends.
    await idle;
  }
}

/** Starts the whole store on a new simulated phone, with no rendering. It disposes of the previous phone. */
export async function startHeadlessLauncher({
  preparePhone,
  ...phoneOptions
}: HeadlessLauncherOptions = {}) {
  disposePhone();
  // Once SQLite is loaded, no service needs real time to answer.
  await initSqlJs();
  jest.useFakeTimers();

  const phone = createSimulatedPhone(phoneOptions);
  const runner = createLauncherRunner(phone);
  const restartProcess = () => runAction(() => runner.restartLauncher().ready);
  currentPhone = phone;

  await preparePhone?.(phone);
  await restartProcess();
  return { ...createLauncherDriver(phone, runner), runAction, restartProcess };
}

export type HeadlessLauncher = Awaited<ReturnType<typeof startHeadlessLauncher>>;
