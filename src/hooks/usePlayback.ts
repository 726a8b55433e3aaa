import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { Playback, PlaybackStatus } from '@/services/services';
import { resolveMediaUri } from '@/services/storage/mediaFiles';

import { useServices } from './useServices';

const STOPPED_STATUS: PlaybackStatus = { isPlaying: false, positionS: 0 };

/** Holds a player for the recording at `localUri` while the screen is focused. */
export function usePlayback(localUri: string) {
  const { audioPlayer, fileStorage } = useServices();
  const [status, setStatus] = useState(STOPPED_STATUS);
  const playback = useRef<Playback | null>(null);

  useFocusEffect(
    useCallback(() => {
      playback.current = audioPlayer.load(fileStorage.getDocumentUri(localUri), setStatus);
      return () => {
        playback.current?.release();
        playback.current = null;
        setStatus(STOPPED_STATUS);
      };
    }, [audioPlayer, fileStorage, localUri]),
  );

  async function togglePlayback(): Promise<void> {
    if (status.isPlaying) return playback.current?.pause();
    // A player stays silent on a missing file; this rejects with a message for the user.
    await resolveMediaUri(fileStorage, localUri);
    await playback.current?.play();
  }

  return {
    ...status,
    togglePlayback,
    seekTo: (positionS: number) => playback.current?.seek(positionS),
  };
}
