import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MediaSession } from '../../services/MediaSessions';
import { foregroundChanged } from '../../store/events';
import type { LyricLine } from './parseLrc';

interface MediaState {
  sessions: MediaSession[];
  /** Paused from the launcher's own player, which stays so that playback can be resumed. */
  pausedPackageName: string | null;
  /** The result of the last lookup. `lines` is empty when there are no lyrics. */
  lyrics: { trackKey: string; lines: LyricLine[] } | null;
}

const initialState: MediaState = { sessions: [], pausedPackageName: null, lyrics: null };

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    sessionsChanged(state, { payload }: PayloadAction<MediaSession[]>) {
      const isPaused = ({ packageName, playbackState }: MediaSession) =>
        packageName === state.pausedPackageName && playbackState === 'paused';
      if (state.sessions.some(isPaused) && !payload.some(isPaused)) state.pausedPackageName = null;
      state.sessions = payload;
    },
    playerPaused(state, { payload }: PayloadAction<string>) {
      state.pausedPackageName = payload;
    },
    lyricsLoaded(state, { payload }: PayloadAction<NonNullable<MediaState['lyrics']>>) {
      state.lyrics = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(foregroundChanged, (state) => {
      state.pausedPackageName = null;
    }),
});

export const { sessionsChanged, playerPaused, lyricsLoaded } = mediaSlice.actions;
