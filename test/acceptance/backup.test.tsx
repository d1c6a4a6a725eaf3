import { screen } from '@testing-library/react-native';

import { MAX_BACKUP_BYTES } from '../../src/features/backup/backupSchema';
import { requestBackupOperation } from '../../src/features/backup/backupThunks';
import { createFolder } from '../../src/features/folders/foldersThunks';
import { purchasePlan } from '../../src/features/premium/premiumThunks';
import { settingsChanged } from '../../src/features/settings/settingsSlice';
import { saveShortcut } from '../../src/features/shortcuts/shortcutsThunks';
import { readFixture } from '../fixtures/readFixture';
import { renderLauncher, type RenderedLauncher } from '../renderLauncher';
import {
  FILE_NAME,
  getSummaryRow,
  openBackupScreen,
  pickFile,
  requestExport,
} from './support/backup';
import { searchByDigits } from './support/home';
import { enterPasskey, PASSKEY, renderWithHiddenApp, VAULT_APPS } from './support/vault';

const BACKUP_TEXT = readFixture('backup-v1.json');
const INVALID_MESSAGE = "This file isn't a valid backup";

const getDialogKind = ({ phone }: RenderedLauncher) => phone.dialogs.getOpenDialog()?.kind;

test('acceptance check 10: two shortcuts and a folder return after an export, clearing app data and a restore', async () => {
  const app = await renderLauncher({ apps: [{ name: 'Maps' }] });
  await app.runAction(async () => {
    const target = 'https://example.com';
    await app.dispatch(saveShortcut(null, { type: 'web', label: 'Tickets', target }));
    await app.dispatch(saveShortcut(null, { type: 'call', label: 'Taxi', target: '12345' }));
    await app.dispatch(createFolder('Travel'));
  });
  await openBackupScreen(app);
  await requestExport(app);
  await app.answerDialog('confirm');
  expect(screen.getByText('Backup saved')).toBeOnTheScreen();

  await app.runAction(app.phone.clearAppData);
  await app.restartProcess();
  await app.pressButton('Skip setup');
  expect(await searchByDigits(app, '8')).toEqual([]);
  await openBackupScreen(app);
  await app.pressButton(/Restore a backup/);
  await app.answerDialog(FILE_NAME);
  await app.pressButton('Restore');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(await searchByDigits(app, '8')).toEqual(['Taxi, Call', 'Tickets, Web', 'Travel, 0 apps']);
});

describe('an export', () => {
  test('warns that hidden apps are readable, and that to-dos and widgets are left out', async () => {
    const app = await renderLauncher();
    await openBackupScreen(app);

    await app.pressButton(/Export a backup/);

    expect(screen.getByText(/names of your hidden apps.*To-dos and widgets/)).toBeOnTheScreen();
    expect(getDialogKind(app)).toBeUndefined();
  });

  test('asks for the passkey each time', async () => {
    const app = await renderWithHiddenApp();
    await openBackupScreen(app);

    for (let exportCount = 0; exportCount < 2; exportCount++) {
      await requestExport(app);
      expect(getDialogKind(app)).toBeUndefined();
      await enterPasskey(app, PASSKEY);
      await app.answerDialog('confirm');
    }

    expect(app.phone.documents.listDocuments()).toMatchObject([{ name: FILE_NAME }]);
  });

  test('holds no passkey data, entitlement or lyrics server', async () => {
    const app = await renderWithHiddenApp();
    await app.runAction(() => app.dispatch(purchasePlan('lifetime')));
    await app.runAction(() =>
      app.dispatch(settingsChanged({ lyricsServerUrl: 'https://lrc.test' })),
    );
    await openBackupScreen(app);

    await requestExport(app);
    await enterPasskey(app, PASSKEY);
    await app.answerDialog('confirm');

    const text = app.phone.documents.listDocuments()[0]?.text ?? '';
    expect(text).toContain('com.example.diary');
    expect(text).not.toMatch(/hash|salt|failedAttempts|lifetime|lrc\.test/i);
  });

  test('on a full disk says why it failed', async () => {
    const app = await renderLauncher();
    app.phone.disk.setFull(true);
    await openBackupScreen(app);

    await requestExport(app);
    await app.answerDialog('confirm');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  });

  test('is refused while the database cannot be opened', async () => {
    const app = await renderLauncher();
    app.phone.disk.setUnreadable('database', true);
    await app.restartProcess();
    await openBackupScreen(app);

    await requestExport(app);

    expect(screen.getByText(/until the storage problem is fixed/)).toBeOnTheScreen();
    expect(getDialogKind(app)).toBeUndefined();
  });
});

describe('a restore', () => {
  test('shows what the file holds, and writes nothing when cancelled', async () => {
    const app = await renderLauncher();
    const writeCount = app.phone.disk.getWriteCount();

    await pickFile(app, BACKUP_TEXT);

    expect(getSummaryRow('shortcutCount')).toHaveTextContent('Shortcuts3');
    expect(getSummaryRow('skippedCount')).toHaveTextContent('Skipped: not installed2');
    await app.pressButton('Cancel');
    expect(app.phone.disk.getWriteCount()).toBe(writeCount);
  });

  test('of an invalid file gives the reason, and writes nothing', async () => {
    const app = await renderLauncher();
    const writeCount = app.phone.disk.getWriteCount();

    await pickFile(app, BACKUP_TEXT.replace('https://cafe', 'cafe'));

    expect(screen.getByText(INVALID_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText(/shortcuts\[2\]\.target.*Nothing was changed/)).toBeOnTheScreen();
    expect(app.phone.disk.getWriteCount()).toBe(writeCount);
  });

  test.each([true, false])(
    'refuses a file over 5 MB (size reported: %p)',
    async (isSizeReported) => {
      const app = await renderLauncher();

      await pickFile(app, BACKUP_TEXT.padEnd(MAX_BACKUP_BYTES + 1), isSizeReported);

      expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen();
    },
  );

  test('of hidden apps asks for a new passkey first, then offers biometrics', async () => {
    const app = await renderLauncher({ apps: VAULT_APPS });
    await pickFile(app, BACKUP_TEXT);

    await app.pressButton('Restore');
    expect(app.getState().folders).toEqual([]);
    await enterPasskey(app, PASSKEY);
    await enterPasskey(app, PASSKEY);

    expect(screen.getByText('Use biometrics for the vault?')).toBeOnTheScreen();
    expect(await searchByDigits(app, '3')).toEqual(['Dating', 'Files']);
  });

  test('that was left under review cannot be resumed without the passkey', async () => {
    const app = await renderWithHiddenApp();
    app.phone.documents.writeDocument(FILE_NAME, BACKUP_TEXT);
    app.phone.database.corruptFile();
    await app.restartProcess();
    await openBackupScreen(app);
    await app.pressButton(/Restore a backup/);
    await enterPasskey(app, PASSKEY);
    await app.answerDialog(FILE_NAME);
    await app.pressHome();

    await app.pressButton('Storage problem');
    await app.pressButton('Restore a backup');

    expect(screen.getByText('Backup and restore')).toBeOnTheScreen();
    expect(screen.queryByText('Restore this backup?')).toBeNull();
  });

  test('that is requested twice at once opens one file dialog', async () => {
    const app = await renderLauncher();
    await openBackupScreen(app);

    await app.runAction(() => {
      void app.dispatch(requestBackupOperation('pickBackup'));
      void app.dispatch(requestBackupOperation('pickBackup'));
    });

    expect(app.phone.faults.getCallCount('documents.pickDocument')).toBe(1);
  });
});
