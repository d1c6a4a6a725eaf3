import { startMusicPlayback } from '../../../dev/scenarios/baseStates';
import type { RenderedLauncher } from '../../renderLauncher';

export const FIRST_LINE = 'First line of the song';

export function playMusic(app: RenderedLauncher, lyricsServerUrl?: string): Promise<void> {
  return app.runAction(() => startMusicPlayback(app, lyricsServerUrl));
}
