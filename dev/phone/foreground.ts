import type { PackageRef } from '../../src/services/AppCatalog';
import { createEmitter, type PhoneContext } from './PhoneContext';

export interface OpenedApp extends PackageRef {
  label: string;
  iconUri: string | null;
  activityName?: string;
  /** The intent that opened the app. */
  action: 'launch' | 'view' | 'call' | 'dial' | 'notification';
  /** The link, phone number or notification title. */
  target?: string;
}

/** Tracks what covers the launcher: another app, a system activity or the lock screen. */
export function createForeground(context: PhoneContext) {
  const changes = createEmitter<boolean>();
  const state = { openedApp: null as OpenedApp | null, isScreenLocked: false, pauseCount: 0 };

  const isForeground = () => !state.openedApp && !state.isScreenLocked && state.pauseCount === 0;

  function updateState(update: Partial<typeof state>): void {
    const wasForeground = isForeground();
    context.updateState(state, update);
    if (isForeground() !== wasForeground) changes.emit(isForeground());
  }

  /** Keeps the launcher in the background until the returned function is called. */
  function pauseLauncher(): () => void {
    updateState({ pauseCount: state.pauseCount + 1 });
    return () => updateState({ pauseCount: state.pauseCount - 1 });
  }

  /** The user leaves the launcher, does `action` elsewhere, and returns. */
  function runInBackground<Result>(action: () => Result): Result {
    const resumeLauncher = pauseLauncher();
    const result = action();
    resumeLauncher();
    return result;
  }

  return {
    isForeground,
    subscribe: changes.subscribe,
    getOpenedApp: () => state.openedApp,
    setOpenedApp: (openedApp: OpenedApp | null) => updateState({ openedApp }),
    isScreenLocked: () => state.isScreenLocked,
    setScreenLocked: (isScreenLocked: boolean) => updateState({ isScreenLocked }),
    pauseLauncher,
    runInBackground,
  };
}

export type Foreground = ReturnType<typeof createForeground>;
