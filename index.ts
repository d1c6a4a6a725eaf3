// Installs the runtime that expo-sqlite and the development server depend on.
import 'expo';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './src/App';
import { createDeviceServices } from './src/platform/createDeviceServices';
import { registerTimerTasks } from './src/platform/timerAlerts/timerAlerts';
import { startLauncher, type Launcher } from './src/startLauncher';

let runningLauncher: Launcher | undefined;

registerTimerTasks();

// The provider runs for each new activity, and never for a headless task.
AppRegistry.registerComponent('Ninekey', () => {
  const launcher = (runningLauncher ??= startLauncher(createDeviceServices()));
  return function Root() {
    return createElement(App, { launcher });
  };
});
