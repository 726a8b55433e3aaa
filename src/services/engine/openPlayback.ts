import { writeAttenuatedCopy } from './recordingFiles';
import { logRejection } from '../diagnostics/errorLog';
import type { Playback, PlaybackStatus, Services } from '../services';
import { resolveMediaUri } from '../storage/mediaFiles';

/** 0.5 dB, which nobody hears. */
const MIN_UNCHANGED_VOLUME = 0.944;

/**
 * Loads a recording to play at `volume` (0–1). Below full volume it plays a temporary copy, which
 * `release` deletes. Rejects with `MEDIA_MISSING`, on which a player would only stay silent.
 */
export async function openPlayback(
  { audioPlayer, fileStorage, generateId }: Services,
  { localUri, volume }: { localUri: string; volume: number },
  onStatus: (status: PlaybackStatus) => void,
): Promise<Playback> {
  if (volume >= MIN_UNCHANGED_VOLUME) {
    return audioPlayer.load(await resolveMediaUri(fileStorage, localUri), onStatus);
  }
  const copyUri = fileStorage.getCacheUri(`playback/${generateId()}.wav`);
  await writeAttenuatedCopy(fileStorage, { localUri, copyUri, volume });
  const playback = audioPlayer.load(copyUri, onStatus);
  return {
    ...playback,
    release() {
      playback.release();
      void logRejection('delete playback copy', fileStorage.deleteFile(copyUri));
    },
  };
}
