import { useState } from 'react';

import { getMatchedVolume } from '@/domain/engine/soundComparison';
import type { Recording } from '@/domain/reports/report';

import { usePlayback } from './usePlayback';

export type ComparedSide = 'earlier' | 'current';

/** Plays one of two recordings at a time, at the same loudness. */
export function useComparedPlayback(earlier: Recording, current: Recording) {
  const [side, setSide] = useState<ComparedSide>('current');
  const playbacks = {
    earlier: usePlayback(earlier.localUri, getMatchedVolume(earlier, current)),
    current: usePlayback(current.localUri, getMatchedVolume(current, earlier)),
  };
  const playback = playbacks[side];

  /** Continues on `nextSide` from `positionS`, and keeps playing if a recording is playing. */
  async function selectSide(nextSide: ComparedSide, positionS = playback.positionS): Promise<void> {
    const { durationS } = { earlier, current }[nextSide];
    const isHandingOver = playback.isPlaying && nextSide !== side;
    // Seeking first shortens the gap, and changes nothing if the other file cannot be loaded.
    await playbacks[nextSide].seekTo(Math.min(positionS, durationS));
    if (isHandingOver) await Promise.all([playback.pause(), playbacks[nextSide].play()]);
    setSide(nextSide);
  }

  return { side, playback, selectSide };
}
