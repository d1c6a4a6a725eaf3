import { startLauncher, type Launcher } from '../src/startLauncher';
import type { SimulatedPhone } from './phone/createSimulatedPhone';
import { createEmitter } from './phone/PhoneContext';

/** Runs the launcher on `phone`, and stops it whenever the phone kills its process. */
export function createLauncherRunner(phone: SimulatedPhone) {
  const changes = createEmitter();
  let launcher: Launcher | null = null;
  let startCount = 0;

  phone.subscribeToProcessDeath(() => {
    launcher?.stop();
    launcher = null;
    changes.emit();
  });

  return {
    subscribe: changes.subscribe,
    getStartCount: () => startCount,
    /** Null while the process is dead. */
    findLauncher: () => launcher,

    getLauncher: (): Launcher => {
      if (!launcher) throw new Error('The launcher process is dead: restart it first');
      return launcher;
    },

    /** Kills the running process, if any, and starts a new one. */
    restartLauncher: (): Launcher => {
      launcher = startLauncher(phone.startProcess());
      startCount += 1;
      changes.emit();
      return launcher;
    },
  };
}

export type LauncherRunner = ReturnType<typeof createLauncherRunner>;
