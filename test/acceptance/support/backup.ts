import { screen } from '@testing-library/react-native';

import type { RenderedLauncher } from '../../renderLauncher';

export const FILE_NAME = 'ninekey-backup-2027-01-10.json';

export const openBackupScreen = (app: RenderedLauncher) => app.openRoute({ name: 'backup' });

/** From the backup screen, up to the passkey screen or the system's save dialog. */
export async function requestExport(app: RenderedLauncher): Promise<void> {
  await app.pressButton(/Export a backup/);
  await app.pressButton('Choose where to save');
}

/** Picks a file that holds `text`, on a phone with no passkey. */
export async function pickFile(app: RenderedLauncher, text: string, isSizeReported = true) {
  app.phone.documents.writeDocument(FILE_NAME, text, isSizeReported);
  await openBackupScreen(app);
  await app.pressButton(/Restore a backup/);
  await app.answerDialog(FILE_NAME);
}

export const getSummaryRow = (countName: string) => screen.getByTestId(`restore-${countName}`);
