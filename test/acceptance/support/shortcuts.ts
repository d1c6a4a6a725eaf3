import type { AppDefinition } from '../../../dev/phone/packageManager';
import type { ShortcutFields } from '../../../src/features/shortcuts/shortcut';
import { saveShortcut } from '../../../src/features/shortcuts/shortcutsThunks';
import { renderLauncher, type RenderLauncherOptions } from '../../renderLauncher';

export const SHORTCUT_APPS: AppDefinition[] = [
  { name: 'Phone', linkPrefixes: ['tel:'] },
  { name: 'Browser', linkPrefixes: ['http://', 'https://'] },
  { name: 'Chat', linkPrefixes: ['whatsapp:', 'https://wa.me/'] },
];

export const CALL_SHORTCUT: ShortcutFields = {
  type: 'call',
  label: 'Home',
  target: '+442079460000',
};
export const CHAT_SHORTCUT: ShortcutFields = {
  type: 'chat',
  label: 'Office',
  target: 'whatsapp://send?phone=447700900123',
};
export const WEB_SHORTCUT: ShortcutFields = {
  type: 'web',
  label: 'Recipes',
  target: 'https://recipes.example.com',
};

export async function renderWithShortcuts(
  shortcuts: ShortcutFields[],
  options: RenderLauncherOptions = {},
) {
  const app = await renderLauncher({ apps: SHORTCUT_APPS, ...options });
  for (const fields of shortcuts)
    await app.runAction(() => app.dispatch(saveShortcut(null, fields)));
  return app;
}
