import { screen } from '@testing-library/react-native';

import { renderLauncher, type RenderedLauncher } from '../renderLauncher';
import { queryButton } from './support/elements';
import { fillInput } from './support/forms';
import { openItemActions, pinToSlot, searchByDigits } from './support/home';

async function typeNewName(app: RenderedLauncher, label: string, newName: string) {
  await openItemActions(app, label);
  await app.pressButton('Rename');
  await fillInput(app, 'Name', newName);
}

async function renameApp(app: RenderedLauncher, label: string, newName: string) {
  await typeNewName(app, label, newName);
  await app.pressButton('Save');
}

test('the sheet shows the shortest digits that put the item first', async () => {
  const app = await renderLauncher({ apps: [{ name: 'Mail' }, { name: 'Maps' }] });

  await openItemActions(app, 'Maps');

  expect(screen.getByText('Type 6-2-7 to put it first')).toBeOnTheScreen();
});

test('the sheet closes when its app is disabled', async () => {
  const app = await renderLauncher();
  await openItemActions(app, 'Maps');

  await app.runAction(() => app.phone.apps.setAppEnabled('Maps', false));

  expect(queryButton('Rename')).toBeNull();
  expect(queryButton('OK')).toBeOnTheScreen();
});

describe('pins', () => {
  test('a pinned app opens from the empty Home after a restart', async () => {
    const app = await renderLauncher();
    await pinToSlot(app, 'Maps', 2);
    await app.restartProcess();

    await app.pressButton('Maps');

    expect(app.phone.window.getOpenedApp()?.label).toBe('Maps');
  });

  test('pinning to an occupied slot replaces its item', async () => {
    const app = await renderLauncher();
    await pinToSlot(app, 'Maps', 1);

    await pinToSlot(app, 'Yoga', 1);

    expect(queryButton('Yoga')).toBeOnTheScreen();
    expect(queryButton('Maps')).toBeNull();
  });

  test('pinning to another slot moves the item', async () => {
    const app = await renderLauncher();
    await pinToSlot(app, 'Maps', 1);

    await pinToSlot(app, 'Maps', 4);

    expect(screen.getAllByRole('button', { name: 'Maps' })).toHaveLength(1);
  });

  test('Unpin takes the item off Home', async () => {
    const app = await renderLauncher();
    await pinToSlot(app, 'Maps', 1);
    await app.longPressButton('Maps');

    await app.pressButton('Unpin');
    await app.pressHome();

    expect(queryButton('Maps')).toBeNull();
  });
});

describe('rename', () => {
  test('the alias is shown, and both names match', async () => {
    const app = await renderLauncher({ apps: [{ name: 'Maps' }] });

    await renameApp(app, 'Maps', '  Routes ');

    expect(await searchByDigits(app, '768')).toEqual(['Routes']);
    expect(await searchByDigits(app, '627')).toEqual(['Routes']);
  });

  test('the original name can be restored', async () => {
    const app = await renderLauncher({ apps: [{ name: 'Maps' }] });
    await renameApp(app, 'Maps', 'Routes');
    await openItemActions(app, 'Routes');
    await app.pressButton('Rename');

    await app.pressButton('Go back to “Maps”');

    expect(await searchByDigits(app, '627')).toEqual(['Maps']);
  });

  test('a name is shown as typed, whatever its characters', async () => {
    const app = await renderLauncher({ apps: [{ name: 'Maps' }] });

    await renameApp(app, 'Maps', `<b>'); {{x}} $t(a)`);
    await app.restartProcess();

    expect(await searchByDigits(app, '627')).toEqual([`<b>'); {{x}} $t(a)`]);
  });

  test.each([
    ['   ', 'Type something first'],
    ['x'.repeat(41), 'Use 40 characters or fewer'],
  ])('the name %j is refused with a message', async (name, message) => {
    const app = await renderLauncher();

    await renameApp(app, 'Maps', name);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('Back asks before discarding a typed name', async () => {
    const app = await renderLauncher();
    await typeNewName(app, 'Maps', 'Routes');

    await app.pressBack();
    await app.pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Routes');
  });

  test('a failed save is shown and keeps the typed name', async () => {
    const app = await renderLauncher();
    await typeNewName(app, 'Maps', 'Routes');
    app.phone.faults.failNextCall('database.executeTransaction', 'STORAGE_FULL');

    await app.pressButton('Save');

    expect(screen.getByText("Couldn't save: your phone's storage is full")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Routes');
  });
});

describe('system actions', () => {
  test("App info opens Android's page", async () => {
    const app = await renderLauncher();
    await openItemActions(app, 'Maps');

    await app.pressButton('App info');

    expect(app.phone.dialogs.getOpenDialog()?.kind).toBe('appInfo');
  });

  test('a confirmed uninstall removes the app', async () => {
    const app = await renderLauncher();
    await openItemActions(app, 'Yoga');
    await app.pressButton('Uninstall');

    await app.answerDialog('confirm');

    expect(await searchByDigits(app, '964')).toEqual([]);
  });

  test('a cancelled uninstall changes nothing', async () => {
    const app = await renderLauncher();
    await pinToSlot(app, 'Yoga', 1);
    await app.longPressButton('Yoga');
    await app.pressButton('Uninstall');

    await app.answerDialog(null);

    expect(queryButton('Yoga')).toBeOnTheScreen();
  });

  test('a system app has no Uninstall', async () => {
    const app = await renderLauncher({ apps: [{ name: 'Clock', isSystemApp: true }] });

    await openItemActions(app, 'Clock');

    expect(queryButton('App info')).toBeOnTheScreen();
    expect(queryButton('Uninstall')).toBeNull();
  });
});
