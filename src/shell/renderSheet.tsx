import type { ReactElement } from 'react';

import type { SheetRoute } from '../features/navigation/routes';
import { ExportWarningSheet } from '../screens/backup/ExportWarningSheet';
import { OfferBiometricsSheet } from '../screens/backup/OfferBiometricsSheet';
import { DiscardChangesSheet } from '../screens/discardChanges/DiscardChangesSheet';
import { FolderChooserSheet } from '../screens/folders/FolderChooserSheet';
import { FolderContentSheet } from '../screens/folders/FolderContentSheet';
import { NewFolderSheet, RenameFolderSheet } from '../screens/folders/FolderNameSheets';
import { DeleteItemSheet } from '../screens/itemActions/DeleteItemSheet';
import { ItemActionsSheet } from '../screens/itemActions/ItemActionsSheet';
import { RenameAppSheet } from '../screens/itemActions/RenameAppSheet';
import { LaunchDelaySheet } from '../screens/launchDelay/LaunchDelaySheet';
import { LyricsSheet } from '../screens/media/LyricsSheet';
import { MenuSheet } from '../screens/menu/MenuSheet';
import { ResetVaultSheet } from '../screens/passkey/ResetVaultSheet';
import { RestrictedSettingsSheet } from '../screens/permission/RestrictedSettingsSheet';
import { PomodoroSettingsSheet } from '../screens/pomodoro/PomodoroSettingsSheet';
import { TodoEditorSheet } from '../screens/quickGlance/TodoEditorSheet';
import { ResetUsageSheet } from '../screens/settings/ResetUsageSheet';
import { StorageIssuesSheet } from '../screens/storageIssues/StorageIssuesSheet';

export function renderSheet(route: SheetRoute): ReactElement {
  switch (route.name) {
    case 'deleteItem':
      return <DeleteItemSheet itemId={route.itemId} />;
    case 'discardChanges':
      return <DiscardChangesSheet />;
    case 'exportWarning':
      return <ExportWarningSheet />;
    case 'folderChooser':
      return <FolderChooserSheet appId={route.appId} />;
    case 'folderContent':
      return <FolderContentSheet folderId={route.folderId} />;
    case 'itemActions':
      return <ItemActionsSheet itemId={route.itemId} />;
    case 'launchDelay':
      return <LaunchDelaySheet appId={route.appId} />;
    case 'lyrics':
      return <LyricsSheet />;
    case 'menu':
      return <MenuSheet />;
    case 'newFolder':
      return <NewFolderSheet appId={route.appId} />;
    case 'offerBiometrics':
      return <OfferBiometricsSheet />;
    case 'pomodoroSettings':
      return <PomodoroSettingsSheet />;
    case 'renameApp':
      return <RenameAppSheet appId={route.appId} />;
    case 'renameFolder':
      return <RenameFolderSheet folderId={route.folderId} />;
    case 'resetUsage':
      return <ResetUsageSheet />;
    case 'resetVault':
      return <ResetVaultSheet />;
    case 'restrictedSettings':
      return <RestrictedSettingsSheet />;
    case 'storageIssues':
      return <StorageIssuesSheet />;
    case 'todoEditor':
      return <TodoEditorSheet todoId={route.todoId} />;
  }
}
