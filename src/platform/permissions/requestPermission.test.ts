import type { PermissionGrants, PermissionName } from '../../services/Permissions';
import { requestPermission } from './requestPermission';

async function listOpenedPages(
  name: PermissionName,
  dialog?: { durationMs: number; isGranted: boolean },
) {
  const openedPages: string[] = [];
  let elapsedMs = 0;
  await requestPermission(
    {
      dialogs: dialog ? { [name]: async () => (elapsedMs += dialog.durationMs) } : {},
      getGrants: async () => ({ [name]: dialog?.isGranted }) as PermissionGrants,
      openSettingsPage: async (page) => void openedPages.push(page),
      getElapsedMs: () => elapsedMs,
    },
    name,
  );
  return openedPages;
}

test('a denial by the user opens no settings page', async () => {
  expect(await listOpenedPages('calls', { durationMs: 2000, isGranted: false })).toEqual([]);
});

test('an existing grant opens no settings page', async () => {
  expect(await listOpenedPages('calls', { durationMs: 10, isGranted: true })).toEqual([]);
});

test.each([
  ['contacts', 'appInfo'],
  ['defaultHome', 'defaultHome'],
  ['postNotifications', 'notifications'],
] as const)('a suppressed %s dialog opens the %s page', async (name, page) => {
  expect(await listOpenedPages(name, { durationMs: 80, isGranted: false })).toEqual([page]);
});

test('a permission with no dialog opens its settings page', async () => {
  expect(await listOpenedPages('accessibility')).toEqual(['accessibility']);
});
