import { fireEvent, screen } from '@testing-library/react-native';

import { LYRICS_SERVER_URL } from '../lyrics.fake';
import { renderLauncher, type RenderedLauncher } from '../renderLauncher';
import { getTexts } from './support/elements';
import { fillInput, pressControl } from './support/forms';
import { FIRST_LINE, playMusic } from './support/media';

const PLAYER_TEXTS = /Slow Morning|Harbour Lights| line/;

async function submitServer(app: RenderedLauncher, address: string): Promise<void> {
  await app.openRoute({ name: 'mediaFilter' });
  await fillInput(app, 'Lyrics server', address);
  await app.pressButton(address === '' ? 'Remove server' : 'Save and test');
}

describe('lookup', () => {
  test('acceptance check 12: offline, Home shows the title and artist and no error', async () => {
    const app = await renderLauncher();
    app.phone.lyrics.setReply({ mode: 'failure' });

    await playMusic(app);

    expect(getTexts(PLAYER_TEXTS)).toEqual(['Slow Morning', 'Harbour Lights']);
    expect(getTexts(/couldn't|didn't|error/i)).toEqual([]);
    expect(app.phone.dialogs.getOpenDialog()).toBeFalsy();
  });

  test('a failed lookup is repeated on the next resume', async () => {
    const app = await renderLauncher();
    app.phone.lyrics.setReply({ mode: 'failure' });
    await playMusic(app);

    app.phone.lyrics.setReply({ mode: 'match' });
    await app.pressHome();

    expect(screen.getByText(FIRST_LINE)).toBeOnTheScreen();
  });

  test('no request is made while there is no server', async () => {
    const app = await renderLauncher();

    await playMusic(app, '');
    expect(getTexts(PLAYER_TEXTS)).toEqual(['Slow Morning', 'Harbour Lights']);
    await app.pressButton(/Slow Morning/);
    await app.pressButton('Media filter');
    await app.runAction(() => fireEvent(screen.getByLabelText('Lyrics server'), 'submitEditing'));

    expect(app.phone.lyrics.listRequests()).toEqual([]);
  });

  test('a track is requested once, across a seek, a resume and a restart', async () => {
    const app = await renderLauncher();
    await playMusic(app);

    await app.runAction(() => app.phone.media.updatePlayback('Music', { positionMs: 13_000 }));
    await app.pressHome();
    await app.runAction(() => void app.flushPersistedState());
    await app.restartProcess();

    expect(screen.getByText(FIRST_LINE)).toBeOnTheScreen();
    expect(app.phone.lyrics.listRequests()).toEqual([
      {
        serverUrl: LYRICS_SERVER_URL,
        title: 'Slow Morning',
        artist: 'Harbour Lights',
        durationMs: 214_000,
      },
    ]);
  });

  test('a late reply for the previous track is dropped', async () => {
    const app = await renderLauncher();
    app.phone.lyrics.setReply({ lrc: '[00:00.00]Previous line', delayMs: 3000 });
    await playMusic(app);
    app.phone.lyrics.setReply({ lrc: '[00:00.00]Current line', delayMs: 0 });

    await app.pressButton('Next track');
    await app.advanceTime(3000);

    expect(getTexts(/ line/)).toEqual(['Current line']);
  });
});

describe('media filter', () => {
  test('switching an app off removes its player', async () => {
    const app = await renderLauncher();
    await playMusic(app);
    await app.openRoute({ name: 'mediaFilter' });

    await pressControl(app, 'switch', 'Music');
    await app.pressHome();

    expect(getTexts(PLAYER_TEXTS)).toEqual([]);
  });

  test('an address without https is refused, and never contacted', async () => {
    const app = await renderLauncher();

    await submitServer(app, 'http://lyrics.example.com');

    expect(screen.getByText('Start the address with https://')).toBeOnTheScreen();
    expect(app.phone.lyrics.listRequests()).toEqual([]);
  });

  test('a saved server supplies the lyrics of the playing track', async () => {
    const app = await renderLauncher();
    await playMusic(app, '');

    await submitServer(app, `${LYRICS_SERVER_URL}/`);
    await app.pressBack();

    expect(screen.getByText(FIRST_LINE)).toBeOnTheScreen();
  });

  test.each([
    [null, 'Saved. The server answers.'],
    ['UNAVAILABLE', /the server didn't answer/],
    ['DATA_CORRUPT', /doesn't answer like a lyrics server/],
  ] as const)('the connection test reports the error code %s', async (errorCode, message) => {
    const app = await renderLauncher();
    app.phone.lyrics.setReply({ mode: 'noMatch' });
    if (errorCode) app.phone.faults.failNextCall('lyricsSource.find', errorCode);

    await submitServer(app, LYRICS_SERVER_URL);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test("a slow test's result is not shown for the next address", async () => {
    const app = await renderLauncher();
    app.phone.lyrics.setReply({ mode: 'failure', delayMs: 1000 });
    await submitServer(app, 'https://typo.example.com');
    app.phone.lyrics.setReply({ mode: 'match', delayMs: 2000 });

    await submitServer(app, LYRICS_SERVER_URL);
    await app.advanceTime(2000);

    expect(getTexts(/^Saved/)).toEqual(['Saved. The server answers.']);
  });

  test('removing the server empties the cache and ends the requests', async () => {
    const app = await renderLauncher();
    await playMusic(app);

    await submitServer(app, '');
    await app.pressBack();
    await app.pressButton('Next track');

    expect(app.phone.lyrics.listRequests()).toHaveLength(1);
    expect(await app.phone.database.runStatement('SELECT * FROM lyrics_cache')).toEqual([]);
  });
});
