import { getVersion } from 'react-native-device-info';

import type { Services } from '../services/Services';
import { NativePlayBilling } from '../specs/NativePlayBilling';
import { appCatalog } from './appCatalog';
import { createBilling } from './billing/createBilling';
import { contacts } from './contacts';
import { createDatabaseFile } from './database/databaseFile';
import { datePicker } from './datePicker';
import { deviceSecurity } from './deviceSecurity';
import { documents } from './documents';
import { haptics } from './haptics';
import { createHttpLyricsSource } from './httpLyricsSource';
import { keyValueStorage } from './keyValueStorage';
import { launcherWindow } from './launcherWindow';
import { links } from './links';
import { mediaSessions } from './mediaSessions';
import { nativeViews } from './nativeViews';
import { notificationListener } from './notificationListener';
import { permissions } from './permissions/permissions';
import { screenLock } from './screenLock';
import { createSecureStorage } from './secureStorage/secureStorage';
import { systemAppearance } from './systemAppearance';
import { systemClock } from './systemClock';
import { timerAlerts } from './timerAlerts/timerAlerts';
import { widgetHost } from './widgetHost';

/**
 * Metro evaluates a named import at its first use. The services refer to libraries and native
 * modules only inside methods, so that those load when they are needed.
 */
export function createDeviceServices(): Services {
  return {
    appCatalog,
    appearance: systemAppearance,
    billing: createBilling(() => NativePlayBilling),
    clock: systemClock,
    contacts,
    createLyricsSource: (serverUrl) => createHttpLyricsSource(serverUrl, getVersion()),
    databaseFile: createDatabaseFile(),
    datePicker,
    documents,
    getAppVersion: () => getVersion(),
    haptics,
    keyValueStorage,
    launcherWindow,
    links,
    mediaSessions,
    notificationListener,
    permissions,
    screenLock,
    secureStorage: createSecureStorage(),
    security: deviceSecurity,
    timerAlerts,
    views: nativeViews,
    widgetHost,
  };
}
