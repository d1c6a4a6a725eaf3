import type { UnknownAction } from '@reduxjs/toolkit';

import type { AppEntry } from '../src/features/apps/appEntry';
import { selectAppEntries } from '../src/features/apps/appsSelectors';
import { routeOpened } from '../src/features/navigation/navigationSlice';
import type { Route } from '../src/features/navigation/routes';
import { pressHomeKey } from '../src/features/search/searchThunks';
import type { DigitKey, KeypadKey } from '../src/services/LauncherWindow';
import type { AppDispatch } from '../src/store/types';
import type { LauncherRunner } from './launcherRunner';
import type { SimulatedPhone } from './phone/createSimulatedPhone';
import { isSamePackage } from './phone/packageManager';

/** Reaches the store of whichever process is running. Scenarios and tests arrange state with it. */
export function createLauncherDriver(phone: SimulatedPhone, runner: LauncherRunner) {
  const getState = () => runner.getLauncher().store.getState();
  const dispatch = ((action: UnknownAction) =>
    runner.getLauncher().store.dispatch(action)) as AppDispatch;

  return {
    phone,
    getState,
    dispatch,

    /** The launcher's entry for the phone's app `name`, hidden or not. */
    getAppEntry: (name: string): AppEntry => {
      const app = phone.apps.getApp(name);
      const entry = selectAppEntries(getState()).find(
        (candidate) => isSamePackage(candidate, app) && candidate.activityName === app.activityName,
      );
      if (!entry) throw new Error(`The launcher has no entry for the app "${name}"`);
      return entry;
    },

    openRoute: (route: Route): void => void dispatch(routeOpened(route)),

    /** Types into Home's input through the store, so that Home need not be mounted yet. */
    typeDigits: (digits: string): void =>
      [...digits].forEach((digit) => dispatch(pressHomeKey(digit as DigitKey))),

    /** Presses `digits` and OK on the hardware keys, which reach whichever layer is on top. */
    submitHardwareDigits: (digits: string): void =>
      [...digits, 'ok'].forEach((key) => phone.window.pressHardwareKey(key as KeypadKey)),

    /** The persisted slices are otherwise written on a timer, and a restart would lose them. */
    flushPersistedState: () =>
      dispatch((_dispatch, _getState, context) => context.flushPersistedState()),
  };
}

export type LauncherDriver = ReturnType<typeof createLauncherDriver>;
