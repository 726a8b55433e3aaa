import type { AudioChunk } from '@/analysis/engine/audioChunk';
import type { RecordingListener } from '@/services/services';

export function createFakeAudioRecorder() {
  let activeListener: RecordingListener | null = null;

  function stop(): void {
    activeListener = null;
  }

  return {
    isRecording: () => activeListener !== null,
    emitChunk: (chunk: AudioChunk) => activeListener?.onChunk(chunk),
    emitInterruption() {
      const listener = activeListener;
      stop();
      listener?.onInterruption();
    },
    async start(listener: RecordingListener) {
      activeListener = listener;
      return { stop };
    },
  };
}
