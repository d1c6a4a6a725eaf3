import { screen } from '@testing-library/react-native';

import type { ShortcutFields } from '../../src/features/shortcuts/shortcut';
import type { RenderedLauncher, RenderLauncherOptions } from '../renderLauncher';
import { queryButton } from './support/elements';
import { fillInput, pressControl } from './support/forms';
import { searchByDigits } from './support/home';
import { CHAT_SHORTCUT, renderWithShortcuts, WEB_SHORTCUT } from './support/shortcuts';

const EMPTY_HINT = 'Call, chat or open a site from the keypad.';

async function renderList(shortcuts: ShortcutFields[], options?: RenderLauncherOptions) {
  const app = await renderWithShortcuts(shortcuts, options);
  await app.openRoute({ name: 'shortcuts' });
  return app;
}

async function renderForm(type: 'Call' | 'Chat' | 'Web', options?: RenderLauncherOptions) {
  const app = await renderList([], options);
  await app.pressButton('New shortcut');
  await pressControl(app, 'radio', type);
  return app;
}

async function submitForm(app: RenderedLauncher, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await fillInput(app, label, text);
  await app.pressButton('Save shortcut');
}

test('a fresh install shows a hint and an add button', async () => {
  await renderList([]);

  expect(screen.getByText(EMPTY_HINT)).toBeOnTheScreen();
  expect(queryButton('New shortcut')).toBeOnTheScreen();
});

test('acceptance check 4: the web target "example" shows an error and is not saved', async () => {
  const app = await renderForm('Web');

  await submitForm(app, { Label: 'Recipes', 'Web address': 'example' });

  expect(screen.getByText('Start the address with https:// or http://')).toBeOnTheScreen();
  expect(screen.getByLabelText('Web address')).toHaveDisplayValue('example');
  expect(await searchByDigits(app, '732')).toEqual([]);
});

test('saving returns to the list, which shows the label, target and code', async () => {
  const app = await renderForm('Web');

  await submitForm(app, { Label: ' Recipes ', 'Web address': ' HTTPS://example.com/soup ' });

  expect(queryButton('Recipes, Web')).toHaveTextContent('Recipesexample.com/soup7-3-2');
});

test('the code follows the label as it is typed', async () => {
  const app = await renderForm('Call');

  await fillInput(app, 'Label', 'Ho');
  expect(screen.getByText('4-6')).toBeOnTheScreen();

  await fillInput(app, 'Label', 'Home');
  expect(screen.getByText('4-6-6')).toBeOnTheScreen();
});

test('each invalid field has its own message', async () => {
  const app = await renderForm('Call');

  await submitForm(app, { Label: '  ', 'Phone number': '12' });

  expect(screen.getByText('Type something first')).toBeOnTheScreen();
  expect(screen.getByText('Enter a number of 3 to 20 digits')).toBeOnTheScreen();
});

test('switching the type keeps what was typed', async () => {
  const app = await renderForm('Web');
  await fillInput(app, 'Web address', 'https://example.com');

  await pressControl(app, 'radio', 'Call');
  await pressControl(app, 'radio', 'Web');

  expect(screen.getByLabelText('Web address')).toHaveDisplayValue('https://example.com');
});

test('Back asks before it discards typed text', async () => {
  const app = await renderForm('Call');
  await fillInput(app, 'Label', 'Home');

  await app.pressBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a failed save is reported, and the form stays', async () => {
  const app = await renderForm('Call');
  app.phone.disk.setFull(true);

  await submitForm(app, { Label: 'Home', 'Phone number': '112' });

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Home');
});

describe('picking a contact', () => {
  test('fills the number and an empty label, without the contacts permission', async () => {
    const app = await renderForm('Call', { grants: { contacts: false } });

    await app.pressButton('Choose a contact');
    await app.answerDialog('Home');
    await app.pressButton('Save shortcut');

    expect(queryButton('Home, Call')).toHaveTextContent(/\+442079460000/);
  });

  test('keeps a typed label', async () => {
    const app = await renderForm('Call');
    await fillInput(app, 'Label', 'Teeth');

    await app.pressButton('Choose a contact');
    await app.answerDialog('Dentist');

    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Teeth');
  });

  test('shows a message when the picker cannot open', async () => {
    const app = await renderForm('Call');
    app.phone.faults.failNextCall('contacts.pickContact', 'NOT_FOUND');

    await app.pressButton('Choose a contact');

    expect(screen.getByText("Couldn't open your contacts")).toBeOnTheScreen();
  });
});

test('the call form explains the dialer until calls are allowed', async () => {
  const app = await renderForm('Call', { grants: { calls: false } });
  expect(screen.getByText(/opens the dialer/)).toBeOnTheScreen();

  await app.pressButton('Allow calls');
  await app.answerDialog('allow');

  expect(screen.queryByText(/opens the dialer/)).toBeNull();
});

describe('a chat shortcut', () => {
  test('is built from a template and a number', async () => {
    const app = await renderForm('Chat');

    await submitForm(app, { Label: 'Office', 'Phone number with country code': '+44 7700 900123' });

    expect(screen.getByText('WhatsApp · +447700900123')).toBeOnTheScreen();
  });

  test.each([
    ['no app', 'matrix:r/books:example.org'],
    ['only a browser', 'https://chat.example.com/books'],
  ])('is refused when %s handles its link', async (_name, link) => {
    const app = await renderForm('Chat');
    await pressControl(app, 'radio', 'Link');

    await submitForm(app, { Label: 'Books', 'Chat link': link });

    expect(screen.getByText('No app can open this link')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chat link')).toHaveDisplayValue(link);
  });
});

test('an edit starts from the saved values and replaces the shortcut', async () => {
  const app = await renderList([CHAT_SHORTCUT]);
  await app.pressButton('Office, Chat');
  expect(screen.getByDisplayValue('+447700900123')).toBeOnTheScreen();

  await submitForm(app, { Label: 'Night shift' });
  await app.restartProcess();

  expect(await searchByDigits(app, '6')).toEqual(['Night shift, Chat']);
});

test('deleting asks for confirmation', async () => {
  const app = await renderList([WEB_SHORTCUT]);
  await app.pressButton('Recipes, Web');
  await app.pressButton('Delete shortcut');
  await app.pressButton('Cancel');
  expect(screen.getByDisplayValue('Recipes')).toBeOnTheScreen();

  await app.pressButton('Delete shortcut');
  await app.pressButton('Delete shortcut');

  expect(screen.getByText(EMPTY_HINT)).toBeOnTheScreen();
});
