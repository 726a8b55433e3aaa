import { CodedError } from '@/domain/common/errors';
import type { AudioRecorder, RecordingListener } from '@/services/services';

import type { DevOptions } from '../options';
import { synthesizeSound } from '../simulation/synthesizeSound';

/** Longer than any recording. */
const SOUND_DURATION_S = 16;
/** The buffer duration of expo-audio's stream. */
const CHUNK_DURATION_MS = 100;

function streamSound(listener: RecordingListener, options: DevOptions) {
  const { sound, sampleRate: sampleRateHz, interruptAfter = SOUND_DURATION_S } = options;
  const samples = synthesizeSound({ sound, durationS: SOUND_DURATION_S, sampleRateHz, seed: 1 });
  const sampleCount = Math.min(samples.length, Math.round(interruptAfter * sampleRateHz));
  const startTimeMs = Date.now();
  let startIndex = 0;

  // The clock, not the tick count, sets the position, so a late timer loses no samples.
  const intervalId = setInterval(() => {
    const elapsedS = (Date.now() - startTimeMs) / 1000;
    const endIndex = Math.min(sampleCount, Math.floor(elapsedS * sampleRateHz));
    if (startIndex === sampleCount) {
      clearInterval(intervalId);
      listener.onInterruption();
      return;
    }
    const chunk = { samples: samples.slice(startIndex, endIndex), sampleRateHz, channelCount: 1 };
    startIndex = endIndex;
    listener.onChunk(chunk);
  }, CHUNK_DURATION_MS);

  return { stop: () => clearInterval(intervalId) };
}

/** Creates a microphone that streams a synthesized sound in real time. */
export function createAudioRecorder(options: DevOptions): AudioRecorder {
  return {
    start(listener) {
      return options.denied.includes('microphone')
        ? Promise.reject(new CodedError('MICROPHONE_UNAVAILABLE', 'permission is denied'))
        : Promise.resolve(streamSound(listener, options));
    },
  };
}
