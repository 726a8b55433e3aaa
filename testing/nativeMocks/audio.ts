// expo-audio.
import { createPermissionMethods, phone, SharedObject } from './phone';

export const [getRecordingPermissionsAsync, requestRecordingPermissionsAsync] =
  createPermissionMethods('microphone');

/** The hardware rate, which a stream delivers whatever rate was requested. */
export const DELIVERED_SAMPLE_RATE_HZ = 48_000;

class AudioStream extends SharedObject {
  private listener: ((buffer: object) => void) | null = null;

  addListener(_eventName: 'audioStreamBuffer', listener: (buffer: object) => void) {
    this.listener = listener;
    return { remove: () => (this.listener = null) };
  }

  async start(): Promise<void> {
    if (phone.permissions.microphone !== 'granted') throw new Error('permission denied');
    phone.audioStream = this;
  }

  stop(): void {
    this.assertNotReleased();
    phone.audioStream = null;
  }

  deliverSamples(samples: Float32Array): void {
    this.listener?.({ data: samples.buffer, sampleRate: DELIVERED_SAMPLE_RATE_HZ, channels: 1 });
  }
}

export const AudioModule = { AudioStream };

export const createAudioPlayer = () => ({
  addListener: () => ({ remove() {} }),
  pause() {},
  remove() {},
  release() {},
});
