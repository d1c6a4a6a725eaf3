import { exportBackup, pickBackup } from '../../src/features/backup/backupThunks';
import { applyBackup } from '../../src/features/backup/restoreThunks';
import type { LauncherDriver } from '../launcherDriver';
import { createRestartStep, fromFreshInstall, fromSampleData, runSteps } from './defineScenario';
import type { Scenarios } from './ScenarioContext';

const openBackupScreen = runSteps({ name: 'settings' }, { name: 'backup' });

function pickFile({ phone, dispatch }: LauncherDriver, fileName: string): Promise<void> {
  phone.dialogs.queueAnswer('openDocument', fileName);
  return dispatch(pickBackup());
}

/** Exports the setup, uninstalls one of its apps, and opens the file. */
async function reviewBackup(driver: LauncherDriver): Promise<void> {
  const { phone, dispatch } = driver;
  phone.dialogs.queueAnswer('saveDocument', 'confirm');
  await dispatch(exportBackup());
  phone.apps.removeApp('Hotels');
  await pickFile(driver, phone.documents.listDocuments()[0]?.name ?? '');
}

function pickInvalidFile(driver: LauncherDriver): Promise<void> {
  driver.phone.documents.writeDocument('backup.json', '{"formatVersion": 1, "appVer');
  return pickFile(driver, 'backup.json');
}

const restoreBackup = runSteps(openBackupScreen, reviewBackup, ({ dispatch }) =>
  dispatch(applyBackup()),
);

const damageStorage = createRestartStep(({ database, keyValueStorage }) => {
  database.corruptFile();
  keyValueStorage.corruptValues();
});

export const BACKUP_SCENARIOS: Scenarios = {
  backup: fromFreshInstall(openBackupScreen),
  'backup-export-warning': fromFreshInstall(openBackupScreen, { name: 'exportWarning' }),
  'backup-invalid': fromFreshInstall(openBackupScreen, pickInvalidFile),
  'backup-review': fromSampleData(openBackupScreen, reviewBackup),
  'backup-restoring': fromSampleData(openBackupScreen, reviewBackup, ({ phone, dispatch }) => {
    phone.faults.suspendCalls('database.executeTransaction');
    void dispatch(applyBackup());
  }),
  'backup-restored': fromSampleData(restoreBackup),
  'backup-biometrics': fromSampleData(restoreBackup, { name: 'offerBiometrics' }),
  'storage-damaged': fromFreshInstall(damageStorage, { name: 'storageIssues' }),
  'storage-unavailable': fromFreshInstall(
    createRestartStep(({ disk }) => disk.setUnreadable('database', true)),
    { name: 'settings' },
  ),
};
