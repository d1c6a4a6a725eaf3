import { screen } from '@testing-library/react-native';

import type { SessionUpdate } from '../../dev/phone/mediaSessions.fake';
import { settingsChanged } from '../../src/features/settings/settingsSlice';
import { renderLauncher, type RenderedLauncher } from '../renderLauncher';
import { getTexts } from './support/elements';
import { FIRST_LINE, playMusic } from './support/media';
import { arrangeHiddenApp } from './support/vault';

const SECOND_LINE = 'Second line, a little higher';
const MS_TO_SECOND_LINE = 11_600;

const getLine = () => getTexts(/ line|kettle/)[0];

async function renderWithPlayback() {
  const app = await renderLauncher();
  await playMusic(app);
  return app;
}

const updatePlayback = (app: RenderedLauncher, update: SessionUpdate) =>
  app.runAction(() => app.phone.media.updatePlayback('Music', update));

describe('offer', () => {
  async function renderOffer() {
    const app = await renderLauncher();
    await app.runAction(() => app.phone.media.startPlayback('Radio'));
    return app;
  }

  test('an app that is not allowed shows the player only after Show', async () => {
    const app = await renderOffer();
    expect(getTexts(/Radio|its player|Slow Morning/)).toEqual(['Radio', 'Show its player?']);

    await app.pressButton('Show');

    expect(getTexts(/Radio|its player|Slow Morning/)).toEqual(['Slow Morning']);
  });

  test.each([
    ['declined', (app: RenderedLauncher) => app.pressButton('No, thanks')],
    ['left unanswered', (app: RenderedLauncher) => app.openRoute({ name: 'allApps' })],
  ])('an offer that was %s is not made again', async (_case, leaveOffer) => {
    const app = await renderOffer();

    await leaveOffer(app);
    await app.runAction(() => void app.flushPersistedState());
    await app.restartProcess();

    expect(getTexts(/Radio|its player|Slow Morning/)).toEqual([]);
  });
});

describe('player', () => {
  test('Pause keeps the player, so that Play can resume', async () => {
    const app = await renderWithPlayback();

    await app.pressButton('Pause');
    expect(app.phone.media.findSession('Music')?.playbackState).toBe('paused');

    await app.pressButton('Play');
    expect(app.phone.media.findSession('Music')?.playbackState).toBe('playing');
  });

  test('a pause from elsewhere removes the player, also after an earlier Pause here', async () => {
    const app = await renderWithPlayback();
    await app.pressButton('Pause');
    await app.pressButton('Play');

    await updatePlayback(app, { playbackState: 'paused' });

    expect(getTexts(/Slow Morning/)).toEqual([]);
  });

  test('Next track shows the title and artist until the first line', async () => {
    const app = await renderWithPlayback();

    await app.pressButton('Next track');

    expect(getTexts(/Paper Boats|Harbour| line/)).toEqual(['Paper Boats', 'Harbour Lights']);
  });

  test('a command that fails says so', async () => {
    const app = await renderWithPlayback();
    app.phone.faults.failNextCall('mediaSessions.sendCommand');

    await app.pressButton('Next track');

    expect(screen.getByText("The player didn't respond")).toBeOnTheScreen();
  });

  test("a hidden app's music shows nowhere, and is not looked up", async () => {
    const app = await renderLauncher();
    await arrangeHiddenApp(app, 'Music');

    await playMusic(app);

    expect(getTexts(/Music|Slow Morning/)).toEqual([]);
    await app.openRoute({ name: 'mediaFilter' });
    expect(getTexts(/Music/)).toEqual([]);
    expect(app.phone.lyrics.listRequests()).toEqual([]);
  });
});

describe('lyric line', () => {
  test('changes at the time of the next line', async () => {
    const app = await renderWithPlayback();

    await app.advanceTime(MS_TO_SECOND_LINE - 1);
    expect(getLine()).toBe(FIRST_LINE);

    await app.advanceTime(1);
    expect(getLine()).toBe(SECOND_LINE);
  });

  test('follows a seek in either direction', async () => {
    const app = await renderWithPlayback();

    await updatePlayback(app, { positionMs: 120_000 });
    expect(getLine()).toBe('Last line of the song');

    await updatePlayback(app, { positionMs: 25_000 });
    expect(getLine()).toBe(SECOND_LINE);
  });

  test('follows the playback speed', async () => {
    const app = await renderWithPlayback();

    await updatePlayback(app, { playbackSpeed: 2 });
    await app.advanceTime(MS_TO_SECOND_LINE / 2);

    expect(getLine()).toBe(SECOND_LINE);
  });

  test('stays during a pause, and continues from there', async () => {
    const app = await renderWithPlayback();

    await app.pressButton('Pause');
    await app.advanceTime(30_000);
    expect(getLine()).toBe(FIRST_LINE);

    await app.pressButton('Play');
    await app.advanceTime(MS_TO_SECOND_LINE);
    expect(getLine()).toBe(SECOND_LINE);
  });

  test('is current on return from another app', async () => {
    const app = await renderWithPlayback();
    await app.runAction(() => app.phone.screenLock.setLocked(true));
    await app.advanceTime(MS_TO_SECOND_LINE);

    await app.runAction(() => app.phone.screenLock.setLocked(false));

    expect(getLine()).toBe(SECOND_LINE);
  });

  test('is highlighted in the lyrics sheet, which follows the song', async () => {
    const app = await renderWithPlayback();
    await app.pressButton(new RegExp(FIRST_LINE));

    await app.advanceTime(MS_TO_SECOND_LINE);

    expect(screen.getByTestId('current-lyric')).toHaveTextContent(SECOND_LINE);
  });

  test.each([
    [1, 'on Home', () => Promise.resolve()],
    [0, 'while paused', (app: RenderedLauncher) => app.pressButton('Pause')],
    [0, 'under a screen', (app: RenderedLauncher) => app.openRoute({ name: 'about' })],
    [
      0,
      'in the background',
      (app: RenderedLauncher) => app.runAction(() => app.phone.screenLock.setLocked(true)),
    ],
  ])('uses %i timer(s) %s', async (timerCount, _case, enterState) => {
    const app = await renderWithPlayback();
    await enterState(app);
    // Animations and storage writes end within this time.
    await app.advanceTime(5000);
    const countWithLyrics = jest.getTimerCount();

    await app.runAction(() => app.dispatch(settingsChanged({ lyricsServerUrl: '' })));
    await app.advanceTime(5000);

    expect(countWithLyrics - jest.getTimerCount()).toBe(timerCount);
  });
});
