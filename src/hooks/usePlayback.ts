import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { logRejection } from '@/services/diagnostics/errorLog';
import { openPlayback } from '@/services/engine/openPlayback';
import type { Playback, PlaybackStatus } from '@/services/services';

import { useServices } from './useServices';

const STOPPED_STATUS: PlaybackStatus = { isPlaying: false, positionS: 0 };

export type PlaybackControls = ReturnType<typeof usePlayback>;

/**
 * Holds a player for the recording at `localUri` while the screen is focused. If the recording cannot
 * be loaded, `play` rejects with the cause.
 */
export function usePlayback(localUri: string, volume = 1) {
  const services = useServices();
  const [status, setStatus] = useState(STOPPED_STATUS);
  const opening = useRef<Promise<Playback> | null>(null);

  useFocusEffect(
    useCallback(() => {
      opening.current = openPlayback(services, { localUri, volume }, setStatus);
      const opened = logRejection('open playback', opening.current);
      return () => {
        opening.current = null;
        void opened.then((playback) => playback?.release());
        setStatus(STOPPED_STATUS);
      };
    }, [services, localUri, volume]),
  );

  /** Resolves to null if the screen lost focus meanwhile, because a released player throws. */
  async function getPlayback(): Promise<Playback | null> {
    const promise = opening.current;
    const playback = await promise;
    return promise === opening.current ? playback : null;
  }

  return {
    ...status,
    play: async () => (await getPlayback())?.play(),
    pause: async () => (await getPlayback())?.pause(),
    seekTo: async (positionS: number) => {
      await (await getPlayback())?.seek(positionS);
      // A paused player need not report its new position.
      setStatus((current) => ({ ...current, positionS }));
    },
  };
}
