import { screen } from '@testing-library/react-native';

import { getItemId } from '../../dev/scenarios/baseStates';
import { updateAppPreferences } from '../../src/features/apps/appsThunks';
import { createFolder } from '../../src/features/folders/foldersThunks';
import { renderLauncher, type RenderedLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import { fillInput, pressControl } from './support/forms';
import { openItemActions, pinToSlot, searchByDigits } from './support/home';

const APPS = [{ name: 'Café' }, { name: 'Flights' }, { name: 'Hotels' }];
const TRAVEL_DIGITS = '872';

/** A phone with the folder Travel, which holds Flights and Hotels. */
async function renderWithFolder() {
  const app = await renderLauncher({ apps: APPS });
  await app.runAction(async () => {
    const folderId = await app.dispatch(createFolder('Travel'));
    for (const name of ['Hotels', 'Flights']) {
      await app.dispatch(updateAppPreferences(app.getAppEntry(name).id, { folderId }));
    }
  });
  return app;
}

async function renderEditor() {
  const app = await renderWithFolder();
  await app.openRoute({ name: 'folders' });
  await app.pressButton('Travel, 2 apps');
  return app;
}

async function renderEmptyList() {
  const app = await renderLauncher({ apps: APPS });
  await app.openRoute({ name: 'folders' });
  return app;
}

async function submitNewFolder(app: RenderedLauncher, name: string): Promise<void> {
  await app.pressButton('New folder');
  await fillInput(app, 'Name', name);
  await app.pressButton('Create folder');
}

describe('creating a folder', () => {
  test('a fresh install shows a hint and an add button', async () => {
    await renderEmptyList();

    expect(screen.getByText('Group apps under one name you can type.')).toBeOnTheScreen();
    expect(queryButton('New folder')).toBeOnTheScreen();
  });

  test('a new folder takes apps from the picker, and survives a restart', async () => {
    const app = await renderEmptyList();
    await submitNewFolder(app, ' Travel ');
    expect(screen.getByText('No apps in this folder yet.')).toBeOnTheScreen();

    await app.pressButton('Add apps');
    await pressControl(app, 'checkbox', 'Flights');
    await app.restartProcess();

    expect(await searchByDigits(app, TRAVEL_DIGITS)).toEqual(['Travel, 1 app']);
  });

  test.each([
    ['  ', 'Type something first'],
    ['a'.repeat(31), 'Use 30 characters or fewer'],
  ])('the name %j is refused', async (name, message) => {
    const app = await renderEmptyList();

    await submitNewFolder(app, name);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test.each(['a', '🎮'.repeat(30)])('the name %j is accepted', async (name) => {
    const app = await renderEmptyList();

    await submitNewFolder(app, name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('a failed save is reported, and the name stays', async () => {
    const app = await renderEmptyList();
    app.phone.disk.setFull(true);

    await submitNewFolder(app, 'Travel');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Travel');
  });
});

describe('on Home', () => {
  test('a folder is found by its code, and opens as a sheet that launches its apps', async () => {
    const app = await renderWithFolder();
    await app.pressDigits(TRAVEL_DIGITS);

    await app.pressButton('Travel, 2 apps');
    expect(queryButton('Café')).toBeNull();
    await app.pressButton('Hotels');

    expect(app.phone.window.getOpenedApp()?.label).toBe('Hotels');
  });

  test('an empty folder offers to add apps', async () => {
    const app = await renderLauncher({ apps: APPS });
    await app.runAction(() => app.dispatch(createFolder('Travel')));
    await app.pressDigits(TRAVEL_DIGITS);

    await app.pressButton('Travel, 0 apps');
    await app.pressButton('Add apps');

    expect(screen.getAllByRole('checkbox')).toHaveLength(APPS.length);
  });

  test('an uninstalled app leaves its folder for good', async () => {
    const app = await renderWithFolder();

    await app.runAction(() => app.phone.apps.removeApp('Hotels'));
    await app.runAction(() => app.phone.apps.installApp({ name: 'Hotels' }));

    expect(await searchByDigits(app, TRAVEL_DIGITS)).toEqual(['Travel, 1 app']);
  });
});

describe('the editor', () => {
  test('removes an app', async () => {
    const app = await renderEditor();

    await app.pressButton('Remove Hotels from this folder');

    expect(screen.queryByText('Hotels')).toBeNull();
    expect(await searchByDigits(app, TRAVEL_DIGITS)).toEqual(['Travel, 1 app']);
  });

  test('renames the folder, which changes its code', async () => {
    const app = await renderEditor();

    await app.pressButton('Rename folder');
    await fillInput(app, 'Name', 'Weekend');
    await app.pressButton('Save');

    expect(await searchByDigits(app, '933')).toEqual(['Weekend, 2 apps']);
    expect(await searchByDigits(app, TRAVEL_DIGITS)).toEqual([]);
  });

  test('deletes the folder and its pin after a confirmation, and keeps its apps', async () => {
    const app = await renderWithFolder();
    await pinToSlot(app, 'Travel, 2 apps', 1);
    await app.openRoute({ name: 'folderEditor', folderId: getItemId(app, 'Travel') });

    await app.pressButton('Delete folder');
    await app.pressButton('Delete folder');
    await app.restartProcess();

    expect(queryButton(/Travel/)).toBeNull();
    await openItemActions(app, 'Hotels');
    expect(queryButton('Add to folder')).toBeOnTheScreen();
  });
});

describe('the app picker', () => {
  test('filters by name, ignoring case and accents', async () => {
    const app = await renderEditor();
    await app.pressButton('Add apps');

    await fillInput(app, 'Find an app', 'CAFE');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Café');
  });

  test('lists the names that start with the filter first', async () => {
    const app = await renderEditor();
    await app.pressButton('Add apps');

    await fillInput(app, 'Find an app', 'f');

    const [firstRow, secondRow] = screen.getAllByRole('checkbox');
    expect(firstRow).toHaveAccessibleName('Flights');
    expect(secondRow).toHaveAccessibleName('Café');
  });

  test("names an app's other folder, and moves the app out of it", async () => {
    const app = await renderWithFolder();
    await app.openRoute({ name: 'folders' });
    await submitNewFolder(app, 'Weekend');
    await app.pressButton('Add apps');

    await pressControl(app, 'checkbox', 'Hotels, In Travel');

    expect(await searchByDigits(app, TRAVEL_DIGITS)).toEqual(['Travel, 1 app']);
  });
});

describe('Item Actions', () => {
  test('adds an app to a folder', async () => {
    const app = await renderWithFolder();
    await openItemActions(app, 'Café');
    await app.pressButton('Add to folder');

    await pressControl(app, 'radio', 'Travel');

    expect(await searchByDigits(app, TRAVEL_DIGITS)).toEqual(['Travel, 3 apps']);
  });

  test('adds an app to a new folder', async () => {
    const app = await renderLauncher({ apps: APPS });
    await openItemActions(app, 'Café');
    await app.pressButton('Add to folder');

    await submitNewFolder(app, 'Weekend');

    expect(screen.getByText('Added to Weekend')).toBeOnTheScreen();
    expect(await searchByDigits(app, '933')).toEqual(['Weekend, 1 app']);
  });

  test('removes an app from its folder', async () => {
    const app = await renderWithFolder();
    await openItemActions(app, 'Hotels');
    await app.pressButton(/^Change folder/);

    await app.pressButton('Remove from folder');

    expect(await searchByDigits(app, TRAVEL_DIGITS)).toEqual(['Travel, 1 app']);
  });
});
