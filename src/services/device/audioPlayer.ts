import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer } from '../services';

const STATUS_INTERVAL_MS = 100;
/** A finished player can report a position slightly before its duration. */
const END_TOLERANCE_S = 0.05;

export const audioPlayer: AudioPlayer = {
  load(uri, onStatus) {
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      onStatus({
        isPlaying: status.playing && !status.didJustFinish,
        positionS: status.currentTime,
      });
    });

    return {
      async play() {
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
        if (player.currentTime >= player.duration - END_TOLERANCE_S) await player.seekTo(0);
        player.play();
      },
      pause: () => player.pause(),
      seek: (positionS) => player.seekTo(positionS),
      release() {
        subscription.remove();
        player.release();
      },
    };
  },
};
