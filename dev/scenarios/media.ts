import { HOUR_MS } from '../../src/constants/time';
import { settingsChanged } from '../../src/features/settings/settingsSlice';
import { LYRICS_SERVER_URL } from '../../test/lyrics.fake';
import type { LyricsReply } from '../../test/lyrics.fake';
import { SAMPLE_TRACKS } from '../phone/samples/tracks';
import { fromFreshInstall, fromSampleData } from './defineScenario';
import { revokeNotificationAccess } from './notifications';
import type { ScenarioContext, Scenarios } from './ScenarioContext';

const LYRICS = { name: 'lyrics' } as const;
const MEDIA_FILTER = { name: 'mediaFilter' } as const;
const LONG_LINE_POSITION_MS = 38_200;
const PENDING_REPLY_DELAY_MS = HOUR_MS;

/** Speed 0 keeps the same line on screen. */
const seekToLongLine = ({ phone }: ScenarioContext) =>
  phone.media.updatePlayback('Music', { positionMs: LONG_LINE_POSITION_MS, playbackSpeed: 0 });

const playNextTrack =
  (reply: Partial<LyricsReply>) =>
  ({ phone }: ScenarioContext) => {
    phone.lyrics.setReply(reply);
    phone.media.updatePlayback('Music', SAMPLE_TRACKS[1]);
  };

const submitServer =
  (address: string, reply: Partial<LyricsReply> = {}) =>
  async ({ phone, fillInput, pressControl }: ScenarioContext) => {
    phone.lyrics.setReply(reply);
    await fillInput('Lyrics server', address);
    await pressControl('Save and test');
  };

export const MEDIA_SCENARIOS: Scenarios = {
  'media-offer': fromFreshInstall(({ phone }) => phone.media.startPlayback('Music')),
  'media-long-line': fromSampleData(seekToLongLine),
  'media-offline': fromSampleData(playNextTrack({ mode: 'failure' })),
  'media-lyrics': fromSampleData(seekToLongLine, LYRICS),
  'media-lyrics-loading': fromSampleData(
    playNextTrack({ delayMs: PENDING_REPLY_DELAY_MS }),
    LYRICS,
  ),
  'media-lyrics-not-found': fromSampleData(playNextTrack({ mode: 'noMatch' }), LYRICS),
  'media-lyrics-no-server': fromSampleData(
    ({ dispatch }) => dispatch(settingsChanged({ lyricsServerUrl: '' })),
    LYRICS,
  ),
  'media-lyrics-stopped': fromSampleData(LYRICS, ({ phone }) => phone.media.stopPlayback('Music')),
  'media-lyrics-no-access': fromSampleData(LYRICS, revokeNotificationAccess),
  'media-filter': fromSampleData(MEDIA_FILTER),
  'media-filter-empty': fromFreshInstall(MEDIA_FILTER),
  'media-filter-no-access': fromSampleData(revokeNotificationAccess, MEDIA_FILTER),
  'media-app-picker': fromSampleData(MEDIA_FILTER, { name: 'mediaAppPicker' }),
  'media-server-invalid': fromFreshInstall(MEDIA_FILTER, submitServer('http://lyrics.example.com')),
  'media-server-connected': fromFreshInstall(MEDIA_FILTER, submitServer(LYRICS_SERVER_URL)),
  'media-server-unreachable': fromFreshInstall(
    MEDIA_FILTER,
    submitServer(LYRICS_SERVER_URL, { mode: 'failure' }),
  ),
};
