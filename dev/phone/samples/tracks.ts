export const SAMPLE_TRACKS = [
  { title: 'Slow Morning', artist: 'Harbour Lights', durationMs: 214_000 },
  { title: 'Paper Boats', artist: 'Harbour Lights', durationMs: 187_000 },
  { title: 'Night Train North', artist: 'The Long Platform', durationMs: 243_000 },
] as const;

export function getNextTrack(title: string) {
  const index = SAMPLE_TRACKS.findIndex((track) => track.title === title);
  return SAMPLE_TRACKS[index + 1] ?? SAMPLE_TRACKS[0];
}
