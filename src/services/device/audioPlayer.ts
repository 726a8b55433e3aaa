import { createAudioPlayer, setAudioModeAsync, type AudioMode } from 'expo-audio';

import type { AudioPlayer } from '../services';

const STATUS_INTERVAL_MS = 100;
/** A finished player can report a position slightly before its duration. */
const END_TOLERANCE_S = 0.05;
/** iOS otherwise accepts any distance from the requested position. */
const SEEK_TOLERANCE_MS = 0;

/**
 * Recording leaves the iOS session in measurement mode, which plays very quietly. expo-audio
 * restores the default mode only when `interruptionMode` is `doNotMix`.
 */
const PLAYBACK_MODE: Partial<AudioMode> = {
  allowsRecording: false,
  interruptionMode: 'doNotMix',
  playsInSilentMode: true,
};

export const audioPlayer: AudioPlayer = {
  load(uri, onStatus) {
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      onStatus({
        isPlaying: status.playing && !status.didJustFinish,
        positionS: status.currentTime,
      });
    });
    // A released player throws on every access, and `release` can run while `play` awaits.
    let isReleased = false;

    const seek = (positionS: number) =>
      player.seekTo(positionS, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS);
    const isAtEnd = () =>
      player.duration > 0 && player.currentTime >= player.duration - END_TOLERANCE_S;

    return {
      async play() {
        await setAudioModeAsync(PLAYBACK_MODE);
        if (!isReleased && isAtEnd()) await seek(0);
        if (!isReleased) player.play();
      },
      pause: () => player.pause(),
      seek,
      release() {
        isReleased = true;
        subscription.remove();
        // On Android, `release` frees the player but leaves it in the module's registry.
        player.remove();
        player.release();
      },
    };
  },
};
