import type { ReactElement } from 'react';

import type { ScreenRoute } from '../features/navigation/routes';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { AllAppsScreen } from '../screens/allApps/AllAppsScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { FolderAppPickerScreen } from '../screens/folders/FolderAppPickerScreen';
import { FolderEditorScreen } from '../screens/folders/FolderEditorScreen';
import { FoldersScreen } from '../screens/folders/FoldersScreen';
import { LaunchCountdownScreen } from '../screens/launchDelay/LaunchCountdownScreen';
import { MediaAppPickerScreen } from '../screens/media/MediaAppPickerScreen';
import { MediaFilterScreen } from '../screens/media/MediaFilterScreen';
import { NotificationCenterScreen } from '../screens/notificationCenter/NotificationCenterScreen';
import { PasskeyScreen } from '../screens/passkey/PasskeyScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { PermissionScreen } from '../screens/permission/PermissionScreen';
import { PomodoroScreen } from '../screens/pomodoro/PomodoroScreen';
import { PremiumOptionScreen } from '../screens/premiumOption/PremiumOptionScreen';
import { QuickGlanceScreen } from '../screens/quickGlance/QuickGlanceScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShortcutFormScreen } from '../screens/shortcuts/ShortcutFormScreen';
import { ShortcutsScreen } from '../screens/shortcuts/ShortcutsScreen';
import { VaultAppPickerScreen } from '../screens/vault/VaultAppPickerScreen';
import { VaultScreen } from '../screens/vault/VaultScreen';
import { WidgetCenterScreen } from '../screens/widgetCenter/WidgetCenterScreen';
import { WidgetProviderPickerScreen } from '../screens/widgetCenter/WidgetProviderPickerScreen';

/** A switch and not a table: with inline requires, a screen's module is evaluated when it first opens. */
export function renderScreen(route: ScreenRoute): ReactElement {
  switch (route.name) {
    case 'about':
      return <AboutScreen />;
    case 'allApps':
      return <AllAppsScreen />;
    case 'backup':
      return <BackupScreen />;
    case 'folderAppPicker':
      return <FolderAppPickerScreen folderId={route.folderId} />;
    case 'folderEditor':
      return <FolderEditorScreen folderId={route.folderId} />;
    case 'folders':
      return <FoldersScreen />;
    case 'launchCountdown':
      return (
        <LaunchCountdownScreen
          appId={route.appId}
          notificationKey={route.notificationKey}
          shortcut={route.shortcut}
        />
      );
    case 'licenses':
      return <LicensesScreen />;
    case 'mediaAppPicker':
      return <MediaAppPickerScreen />;
    case 'mediaFilter':
      return <MediaFilterScreen />;
    case 'notificationCenter':
      return <NotificationCenterScreen />;
    case 'passkey':
      return <PasskeyScreen intent={route.intent} />;
    case 'paywall':
      return <PaywallScreen />;
    case 'permission':
      return <PermissionScreen permission={route.permission} />;
    case 'pomodoro':
      return <PomodoroScreen />;
    case 'premiumOption':
      return <PremiumOptionScreen option={route.option} />;
    case 'quickGlance':
      return <QuickGlanceScreen />;
    case 'settings':
      return <SettingsScreen />;
    case 'shortcutForm':
      return <ShortcutFormScreen shortcutId={route.shortcutId} />;
    case 'shortcuts':
      return <ShortcutsScreen />;
    case 'vault':
      return <VaultScreen />;
    case 'vaultAppPicker':
      return <VaultAppPickerScreen />;
    case 'widgetCenter':
      return <WidgetCenterScreen />;
    case 'widgetProviderPicker':
      return <WidgetProviderPickerScreen stackId={route.stackId} />;
  }
}
