import { AudioModule, type AudioStream, type AudioStreamBuffer } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { CodedError } from '@/domain/common/errors';

import { logRejection } from '../diagnostics/errorLog';
import type { AudioRecorder, RecordingListener } from '../services';

const STREAM_OPTIONS = { sampleRate: 44_100, channels: 1, encoding: 'float32' };
/** Buffers arrive every 100 ms. The stream has no interruption event: it only stops delivering. */
const STALL_TIMEOUT_MS = 2000;
const KEEP_AWAKE_TAG = 'recording';

/** Forwards the buffers of a started `stream` to `listener` until a stop or an interruption. */
function observeStream(stream: AudioStream, listener: RecordingListener) {
  let isStopped = false;
  let hasReceivedSignal = false;
  let stallTimeoutId = setTimeout(handleInterruption, STALL_TIMEOUT_MS);

  const bufferSubscription = stream.addListener('audioStreamBuffer', handleBuffer);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') handleInterruption();
  });
  // Both keep-awake calls reject when Android has no current activity.
  void logRejection('activate keep-awake', activateKeepAwakeAsync(KEEP_AWAKE_TAG));

  function handleBuffer({ data, sampleRate, channels }: AudioStreamBuffer): void {
    const samples = new Float32Array(data);
    // Android keeps the stream running during a call and fills its buffers with zeros.
    const hasSignal = samples.some((sample) => sample !== 0);
    if (hasReceivedSignal && !hasSignal) return;
    hasReceivedSignal = hasSignal;

    clearTimeout(stallTimeoutId);
    stallTimeoutId = setTimeout(handleInterruption, STALL_TIMEOUT_MS);
    listener.onChunk({ samples, sampleRateHz: sampleRate, channelCount: channels });
  }

  function handleInterruption(): void {
    stopRecording();
    listener.onInterruption();
  }

  function stopRecording(): void {
    if (isStopped) return;
    isStopped = true;
    clearTimeout(stallTimeoutId);
    // Unsubscribe first: the buffer that Android emits after `stop` is only partly filled.
    bufferSubscription.remove();
    appStateSubscription.remove();
    void logRejection('deactivate keep-awake', deactivateKeepAwake(KEEP_AWAKE_TAG));
    stream.stop();
    stream.release();
  }

  return { stop: stopRecording };
}

export const audioRecorder: AudioRecorder = {
  async start(listener) {
    const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
    try {
      await stream.start();
    } catch (cause) {
      stream.release();
      throw new CodedError('MICROPHONE_UNAVAILABLE', 'audio stream failed to start', { cause });
    }
    return observeStream(stream, listener);
  },
};
