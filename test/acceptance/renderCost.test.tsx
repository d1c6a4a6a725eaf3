import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Image } from 'react-native';

import { DISPLAY_SIZES, getSafeAreaMetrics } from '../../dev/phone/display';
import { App } from '../../src/App';
import { MINUTE_MS } from '../../src/constants/time';
import { selectSearchIndex } from '../../src/features/search/searchSelectors';
import { renderLauncher } from '../renderLauncher';
import { launchByKeypad } from './support/home';

async function renderWithProfiler() {
  const app = await renderLauncher();
  screen.unmount();
  const handleCommit = jest.fn();
  render(
    <Profiler id="app" onRender={handleCommit}>
      <App launcher={app.launcher} safeAreaMetrics={getSafeAreaMetrics(DISPLAY_SIZES.phone)} />
    </Profiler>,
  );
  await app.advanceTime(1000);
  handleCommit.mockClear();
  return { ...app, handleCommit };
}

const listResultRows = () => screen.queryAllByTestId('result', { includeHiddenElements: true });

/** A host element gets a new props object whenever its component renders. */
function getTextProps(text: string): unknown {
  return screen
    .getAllByText(text, { includeHiddenElements: true })
    .map(({ props }) => props.style as unknown)[0];
}

test.each([
  ['the OK key', () => screen.queryByText('OK') !== null],
  ['their icons', () => listResultRows().some((row) => row.findAllByType(Image).length > 0)],
])('the first key press commits its results before %s', async (_part, isPartRendered) => {
  const { pressDigits, handleCommit } = await renderWithProfiler();
  const commits: { hasResults: boolean; hasPart: boolean }[] = [];
  handleCommit.mockImplementation(() =>
    commits.push({ hasResults: listResultRows().length > 0, hasPart: isPartRendered() }),
  );

  await pressDigits('2');

  expect(commits).toEqual([
    { hasResults: true, hasPart: false },
    { hasResults: true, hasPart: true },
  ]);
});

test('a key press that adds no result is one React commit', async () => {
  const { pressDigits, advanceTime, handleCommit } = await renderWithProfiler();
  await pressDigits('22');
  handleCommit.mockClear();

  await pressDigits('52');
  await advanceTime(1000);

  expect(handleCommit).toHaveBeenCalledTimes(2);
});

test.each([
  ['the digit keys', 'PQRS'],
  ['the large clock', 'Sunday 10 January'],
])('the first key press does not render %s again', async (_part, text) => {
  const { pressDigits } = await renderLauncher();
  const props = getTextProps(text);

  await pressDigits('2');

  expect(getTextProps(text)).toBe(props);
});

test.each([
  ['the keypad', 'OK'],
  ['the small clock', 'Sun 10 Jan'],
])('a further key press does not render %s again', async (_part, text) => {
  const { pressDigits } = await renderLauncher();
  await pressDigits('2');
  const props = getTextProps(text);

  await pressDigits('25');

  expect(getTextProps(text)).toBe(props);
});

test('a launch does not encode the labels again', async () => {
  const app = await renderLauncher();
  const { encodedLabels } = selectSearchIndex(app.getState());

  await launchByKeypad(app, 'Maps');

  expect(selectSearchIndex(app.getState()).encodedLabels).toBe(encodedLabels);
});

test('an idle Home renders once a minute', async () => {
  const { advanceTime, handleCommit } = await renderWithProfiler();

  for (let step = 0; step < 30; step++) await advanceTime(MINUTE_MS / 10);

  expect(handleCommit).toHaveBeenCalledTimes(3);
});

test('a clock tick starts no timer but that of the next tick', async () => {
  const { advanceTime } = await renderLauncher();
  await advanceTime(MINUTE_MS - 1);

  act(() => jest.advanceTimersToNextTimer());

  expect(jest.getTimerCount()).toBe(1);
});

test('no timer is pending in the background', async () => {
  const app = await renderLauncher();
  await app.pressDigits('225');
  await app.pressKey('OK');

  await app.advanceTime(1000);

  expect(jest.getTimerCount()).toBe(0);
});
