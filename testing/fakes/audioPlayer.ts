import type { AudioPlayer, PlaybackStatus } from '@/services/services';

/** Creates a player that reports each command as a status and never advances by itself. */
export function createFakeAudioPlayer(): AudioPlayer {
  return {
    load(_uri, onStatus) {
      let status = { isPlaying: false, positionS: 0 };
      function updateStatus(changes: Partial<PlaybackStatus>): void {
        status = { ...status, ...changes };
        onStatus(status);
      }
      return {
        play: async () => updateStatus({ isPlaying: true }),
        pause: () => updateStatus({ isPlaying: false }),
        seek: async (positionS) => updateStatus({ positionS }),
        release: () => undefined,
      };
    },
  };
}
