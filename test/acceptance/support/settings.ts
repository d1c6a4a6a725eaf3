import { purchasePlan } from '../../../src/features/premium/premiumThunks';
import { selectTheme } from '../../../src/features/settings/settingsSelectors';
import {
  renderLauncher,
  type RenderedLauncher,
  type RenderLauncherOptions,
} from '../../renderLauncher';

export const openSettings = (app: RenderedLauncher) => app.openRoute({ name: 'settings' });

/** Settings, on a phone whose two apps both match the digit 6. */
export async function renderSettings(options: RenderLauncherOptions = {}) {
  const app = await renderLauncher({ apps: [{ name: 'Mail' }, { name: 'Maps' }], ...options });
  await openSettings(app);
  return app;
}

export async function renderPremiumSettings(): Promise<RenderedLauncher> {
  const app = await renderSettings();
  await app.runAction(() => app.dispatch(purchasePlan('lifetime')));
  return app;
}

/** The theme that every screen is drawn with. */
export const getTheme = (app: RenderedLauncher) => selectTheme(app.getState());
