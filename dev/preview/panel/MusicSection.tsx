import { useState } from 'react';

import { LYRICS_MODES } from '../../../test/lyrics.fake';
import type { SessionUpdate } from '../../phone/mediaSessions.fake';
import { getNextTrack } from '../../phone/samples/tracks';
import { Actions, Choice, Readout, Section, type PhoneSectionProps } from './controls';

const PLAYER_NAMES = ['Music', 'Podcasts', 'Radio', 'Video'];
const SEEK_STEP_MS = 15_000;

export function MusicSection({ phone }: PhoneSectionProps) {
  const [playerName, setPlayerName] = useState('Music');
  const { media, lyrics } = phone;
  const isInstalled = phone.apps.isInstalled(playerName);
  const session = isInstalled ? media.findSession(playerName) : undefined;
  const isPlaying = session?.playbackState === 'playing';

  const updatePlayback = (update: SessionUpdate) => media.updatePlayback(playerName, update);
  const seekBy = (deltaMs: number) =>
    updatePlayback({ positionMs: Math.max(0, (media.getPositionMs(playerName) ?? 0) + deltaMs) });

  return (
    <Section title="Music and lyrics" glyph="Music">
      <Choice label="Player" value={playerName} choices={PLAYER_NAMES} onChange={setPlayerName} />
      {session ? (
        <>
          <Actions
            handlers={{
              [isPlaying ? 'Pause' : 'Resume']: () =>
                updatePlayback({ playbackState: isPlaying ? 'paused' : 'playing' }),
              '−15 s': () => seekBy(-SEEK_STEP_MS),
              '+15 s': () => seekBy(SEEK_STEP_MS),
              Next: () => updatePlayback({ ...getNextTrack(session.title), positionMs: 0 }),
              Stop: () => media.stopPlayback(playerName),
            }}
          />
          <Choice
            label="Speed"
            value={session.playbackSpeed}
            choices={[0.5, 1, 1.5, 2]}
            onChange={(playbackSpeed) => updatePlayback({ playbackSpeed })}
          />
        </>
      ) : (
        <Actions handlers={{ Play: isInstalled ? () => media.startPlayback(playerName) : null }} />
      )}
      <Choice
        label="Lyrics reply"
        value={lyrics.getReply().mode}
        choices={LYRICS_MODES}
        onChange={(mode) => lyrics.setReply({ mode })}
      />
      <Choice
        label="Lyrics delay"
        value={lyrics.getReply().delayMs}
        choices={[0, 1000, 4000]}
        formatChoice={(delayMs) => `${delayMs / 1000} s`}
        onChange={(delayMs) => lyrics.setReply({ delayMs })}
      />
      <Readout label="Lyrics requests" value={lyrics.listRequests().length} />
    </Section>
  );
}
