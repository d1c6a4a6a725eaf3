import { createRoot } from 'react-dom/client';

import { createLauncherRunner } from './launcherRunner';
import { loadFonts } from './preview/loadFonts';
import { openPhone } from './preview/openPhone';
import { prepareLauncher } from './preview/prepareLauncher';
import { Preview } from './preview/Preview';
import { parseQueryOptions } from './preview/queryOptions';
import { savePhoneOnChange, loadSavedPhone } from './preview/savedPhone';
import { suppressStrayClicks } from './preview/suppressStrayClicks';
import { exposeOnWindow } from './preview/windowApi';
import './preview/preview.css';

const options = parseQueryOptions(location.search);
// A scenario neither reads nor overwrites the saved phone.
const isPersistent = options.scenario === null;
const snapshot = isPersistent ? loadSavedPhone() : undefined;
const phone = openPhone(options, snapshot);
const runner = createLauncherRunner(phone);

async function startPreview(): Promise<void> {
  await loadFonts();
  const container = document.getElementById('root') as HTMLElement;
  // A caught error fails the end-to-end tests, except in the scenario that exists to show one.
  const onCaughtError = options.scenario === 'home-crash' ? console.info : console.error;
  createRoot(container, { onCaughtError }).render(
    <Preview phone={phone} runner={runner} options={options} />,
  );
  await prepareLauncher(phone, runner, options, snapshot !== undefined);
  if (isPersistent) savePhoneOnChange(phone);
  document.body.classList.add('is-ready');
}

suppressStrayClicks();
const ready = startPreview();
exposeOnWindow(phone, runner, ready);
ready.catch((error: unknown) => {
  document.body.textContent = String(error);
  reportError(error);
});
