import type { PermissionName } from '../../services/Permissions';
import type { Shortcut } from '../shortcuts/shortcut';

/** What the passkey screen does once the user has entered or chosen a passkey. */
export type PasskeyIntent =
  | { type: 'openVault' }
  | { type: 'hideApp'; appId: string }
  | { type: 'changePasskey' }
  | { type: 'exportBackup' }
  | { type: 'pickBackup' }
  | { type: 'applyBackup' };

export type PremiumOption = 'font' | 'keypadColor' | 'labelSize' | 'monochrome';

export type ScreenRoute =
  | { name: 'about' }
  | { name: 'allApps' }
  | { name: 'backup' }
  | { name: 'folderAppPicker'; folderId: string }
  | { name: 'folderEditor'; folderId: string }
  | { name: 'folders' }
  /** With `notificationKey` or `shortcut`, the countdown leads there and not to the app's main screen. */
  | { name: 'launchCountdown'; appId: string; notificationKey?: string; shortcut?: Shortcut }
  | { name: 'licenses' }
  | { name: 'mediaAppPicker' }
  | { name: 'mediaFilter' }
  | { name: 'notificationCenter' }
  | { name: 'passkey'; intent: PasskeyIntent }
  | { name: 'paywall' }
  | { name: 'permission'; permission: PermissionName }
  | { name: 'pomodoro' }
  | { name: 'premiumOption'; option: PremiumOption }
  | { name: 'quickGlance' }
  | { name: 'settings' }
  | { name: 'shortcutForm'; shortcutId: string | null }
  | { name: 'shortcuts' }
  | { name: 'vault' }
  | { name: 'vaultAppPicker' }
  | { name: 'widgetCenter' }
  | { name: 'widgetProviderPicker'; stackId: string | null };

export type SheetRoute =
  | { name: 'deleteItem'; itemId: string }
  | { name: 'discardChanges' }
  | { name: 'exportWarning' }
  | { name: 'folderChooser'; appId: string }
  | { name: 'folderContent'; folderId: string }
  | { name: 'itemActions'; itemId: string }
  | { name: 'launchDelay'; appId: string }
  | { name: 'lyrics' }
  | { name: 'menu' }
  | { name: 'newFolder'; appId: string | null }
  | { name: 'offerBiometrics' }
  | { name: 'pomodoroSettings' }
  | { name: 'renameApp'; appId: string }
  | { name: 'renameFolder'; folderId: string }
  | { name: 'resetUsage' }
  | { name: 'resetVault' }
  | { name: 'restrictedSettings' }
  | { name: 'storageIssues' }
  | { name: 'todoEditor'; todoId: string };

export type Route = ScreenRoute | SheetRoute;
export type RouteName = Route['name'];

export type ScreenEdge = 'top' | 'right' | 'bottom';

/** The edge that each screen enters from. For a screen behind a swipe, it is the swipe's origin. */
const SCREEN_EDGES: Record<ScreenRoute['name'], ScreenEdge> = {
  about: 'right',
  allApps: 'right',
  backup: 'right',
  folderAppPicker: 'right',
  folderEditor: 'right',
  folders: 'right',
  launchCountdown: 'bottom',
  licenses: 'right',
  mediaAppPicker: 'right',
  mediaFilter: 'right',
  notificationCenter: 'top',
  passkey: 'bottom',
  paywall: 'bottom',
  permission: 'right',
  pomodoro: 'bottom',
  premiumOption: 'right',
  quickGlance: 'bottom',
  settings: 'right',
  shortcutForm: 'right',
  shortcuts: 'right',
  vault: 'right',
  vaultAppPicker: 'right',
  widgetCenter: 'right',
  widgetProviderPicker: 'right',
};

export function isScreenRoute(route: Route): route is ScreenRoute {
  return route.name in SCREEN_EDGES;
}

export function getScreenEdge(route: ScreenRoute): ScreenEdge {
  return SCREEN_EDGES[route.name];
}
