import { settingsChanged } from '../../src/features/settings/settingsSlice';
import type { LyricsReply } from '../../test/lyrics.fake';
import { SAMPLE_TRACKS } from '../phone/samples/tracks';
import { fromFreshInstall, fromLivedIn } from './defineScenario';
import { revokeNotificationAccess } from './notifications';
import type { ScenarioContext, Scenarios } from './ScenarioContext';

const LYRICS = { name: 'lyrics' } as const;
const MEDIA_FILTER = { name: 'mediaFilter' } as const;
const LONG_LINE_POSITION_MS = 38_200;
const PENDING_REPLY_DELAY_MS = 3_600_000;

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
  'media-long-line': fromLivedIn(seekToLongLine),
  'media-offline': fromLivedIn(playNextTrack({ mode: 'failure' })),
  'media-lyrics': fromLivedIn(seekToLongLine, LYRICS),
  'media-lyrics-loading': fromLivedIn(playNextTrack({ delayMs: PENDING_REPLY_DELAY_MS }), LYRICS),
  'media-lyrics-not-found': fromLivedIn(playNextTrack({ mode: 'noMatch' }), LYRICS),
  'media-lyrics-no-server': fromLivedIn(
    ({ dispatch }) => dispatch(settingsChanged({ lyricsServerUrl: '' })),
    LYRICS,
  ),
  'media-lyrics-stopped': fromLivedIn(LYRICS, ({ phone }) => phone.media.stopPlayback('Music')),
  'media-lyrics-no-access': fromLivedIn(LYRICS, revokeNotificationAccess),
  'media-filter': fromLivedIn(MEDIA_FILTER),
  'media-filter-empty': fromFreshInstall(MEDIA_FILTER),
  'media-filter-no-access': fromLivedIn(revokeNotificationAccess, MEDIA_FILTER),
  'media-app-picker': fromLivedIn(MEDIA_FILTER, { name: 'mediaAppPicker' }),
  'media-server-invalid': fromFreshInstall(MEDIA_FILTER, submitServer('http://lyrics.example.com')),
  'media-server-connected': fromFreshInstall(
    MEDIA_FILTER,
    submitServer('https://lyrics.example.com'),
  ),
  'media-server-unreachable': fromFreshInstall(
    MEDIA_FILTER,
    submitServer('https://lyrics.example.com', { mode: 'failure' }),
  ),
};
