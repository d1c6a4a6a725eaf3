import type { AppCatalog } from './AppCatalog';
import type { Billing } from './Billing';
import type { Contacts } from './Contacts';
import type { DatabaseFile } from './Database';
import type { DatePicker } from './DatePicker';
import type { DeviceSecurity } from './DeviceSecurity';
import type { Documents } from './Documents';
import type { Haptics } from './Haptics';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LauncherWindow } from './LauncherWindow';
import type { Links } from './Links';
import type { LyricsSourceFactory } from './LyricsSource';
import type { MediaSessions } from './MediaSessions';
import type { NativeViews } from './NativeViews';
import type { NotificationListener } from './NotificationListener';
import type { Permissions } from './Permissions';
import type { ScreenLock } from './ScreenLock';
import type { SecureStorage } from './SecureStorage';
import type { SystemAppearance } from './SystemAppearance';
import type { SystemClock } from './SystemClock';
import type { TimerAlerts } from './TimerAlerts';
import type { WidgetHost } from './WidgetHost';

/** Everything outside the JavaScript runtime. The entry point provides the implementations. */
export interface Services {
  appCatalog: AppCatalog;
  appearance: SystemAppearance;
  billing: Billing;
  clock: SystemClock;
  contacts: Contacts;
  createLyricsSource: LyricsSourceFactory;
  databaseFile: DatabaseFile;
  datePicker: DatePicker;
  documents: Documents;
  getAppVersion: () => string;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  launcherWindow: LauncherWindow;
  links: Links;
  mediaSessions: MediaSessions;
  notificationListener: NotificationListener;
  permissions: Permissions;
  screenLock: ScreenLock;
  secureStorage: SecureStorage;
  security: DeviceSecurity;
  timerAlerts: TimerAlerts;
  views: NativeViews;
  widgetHost: WidgetHost;
}
