import { readFixture } from '../../test/fixtures/readFixture';
import { DEFAULT_SETTINGS } from '../features/settings/settingsSchema';
import { parsePersistedState } from './persistedState';

const { persistedState: TEXT } = JSON.parse(readFixture('keyValueStorage-v1.json')) as {
  persistedState: string;
};
const SLICE_TEXTS = JSON.parse(TEXT) as Record<string, string>;
const { state: STATE } = parsePersistedState(TEXT);

function parseWithEdit(sliceName: string, oldText: string, newText: string) {
  const sliceText = SLICE_TEXTS[sliceName]?.replace(oldText, newText);
  return parsePersistedState(JSON.stringify({ ...SLICE_TEXTS, [sliceName]: sliceText }));
}

test('one corrupt value takes its default, and no other changes', () => {
  expect(parseWithEdit('settings', '"labelSize":"L"', '"labelSize":42')).toEqual({
    state: { ...STATE, settings: { ...STATE.settings, labelSize: 'M' } },
    isDamaged: true,
  });
});

test('one corrupt timer setting leaves the other timer settings', () => {
  const { state } = parseWithEdit('pomodoro', '"focusMin":50', '"focusMin":-1');

  expect(state.pomodoro).toEqual({
    ...STATE.pomodoro,
    settings: { focusMin: 25, shortBreakMin: 10, longBreakMin: 30, rounds: 3 },
  });
});

test('one corrupt slice leaves the other slices', () => {
  expect(parseWithEdit('settings', '{', '')).toEqual({
    state: { ...STATE, settings: DEFAULT_SETTINGS },
    isDamaged: true,
  });
});

test.each([
  ['a setting that an older version did not store', '"learning":false,', ''],
  ['a setting that this version does not have', '"learning":false', '"removed":1'],
])('%s is not damage', (_description, oldText, newText) => {
  expect(parseWithEdit('settings', oldText, newText)).toEqual({
    state: { ...STATE, settings: { ...STATE.settings, learning: true } },
    isDamaged: false,
  });
});

test.each(['', 'null', '[]', TEXT.slice(0, 20), '{"onboarding":"{\\"step\\":7}"}'])(
  'the damaged text %p does not restart onboarding',
  (text) => {
    expect(parsePersistedState(text)).toMatchObject({
      state: { onboarding: { step: null } },
      isDamaged: true,
    });
  },
);
