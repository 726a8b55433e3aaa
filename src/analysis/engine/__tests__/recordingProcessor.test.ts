import fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';
import { WaveFile } from 'wavefile';

import { processAudio } from '../../../../scripts/engine/processAudio';
import { createRecordingProcessor, processWavFile } from '../recordingProcessor';
import { createSine } from './createSine';

function createChunk(samples: Float32Array, sampleRateHz = 44_100) {
  return { samples, sampleRateHz, channelCount: 1 };
}

describe('createRecordingProcessor', () => {
  it.each([16_000, 44_100, 48_000])(
    'gives identical output for any chunk size at %d Hz',
    (sampleRateHz) => {
      const samples = new Float32Array(0.4 * sampleRateHz).map((_, index) => Math.sin(index ** 2));
      const expected = processAudio({ samples, sampleRateHz });

      const property = fc.property(fc.integer({ min: 1, max: 5000 }), (chunkSize) => {
        const processor = createRecordingProcessor();
        for (let offset = 0; offset < samples.length; offset += chunkSize) {
          processor.push(createChunk(samples.subarray(offset, offset + chunkSize), sampleRateHz));
        }
        expect(isDeepStrictEqual(processor.finish(), expected)).toBe(true);
      });
      fc.assert(property, { numRuns: 5 });
    },
  );

  it('adds the durations of chunks at different sample rates', () => {
    const processor = createRecordingProcessor();

    processor.push(createChunk(new Float32Array(24_000), 48_000));
    processor.push(createChunk(new Float32Array(4000), 8000));

    const { durationS, samples } = processor.finish();
    expect([durationS, samples.length]).toEqual([1, 44_100]);
  });

  it('ignores audio past 15 s', () => {
    const samples = new Float32Array(16 * 8000).fill(1, 15 * 8000);

    const { durationS, clippingRatio } = processAudio({ samples, sampleRateHz: 8000 });

    expect({ durationS, clippingRatio }).toEqual({ durationS: 15, clippingRatio: 0 });
  });

  it('averages the channels of stereo input', () => {
    const recording = processAudio({ samples: Float32Array.of(0.5, 0, -1, 0), channelCount: 2 });

    expect([...recording.samples]).toEqual([0.25, -0.5]);
  });

  it('reports the level of the latest chunk', () => {
    const processor = createRecordingProcessor();
    processor.push(createChunk(createSine({ amplitude: 0.9 })));

    const progress = processor.push(createChunk(createSine({ amplitude: 0.1 })));

    expect(progress.levelDbfs).toBeCloseTo(-23, 1);
  });

  it('reports finite progress for an empty chunk', () => {
    const progress = createRecordingProcessor().push(createChunk(new Float32Array(0)));

    expect(progress).toEqual({ durationS: 0, levelDbfs: -120, clippingRatio: 0 });
  });

  it('counts clipped samples before downmixing and resampling', () => {
    const samples = Float32Array.of(1, 0, -1, 0, 0.5, 0, 0, 0);

    expect(processAudio({ samples, sampleRateHz: 48_000, channelCount: 2 }).clippingRatio).toBe(
      0.25,
    );
  });

  it('writes a 16-bit mono WAV file at 44.1 kHz', () => {
    const { wav } = processAudio({ samples: createSine(), sampleRateHz: 48_000, channelCount: 2 });

    expect(new WaveFile(wav).fmt).toMatchObject({
      bitsPerSample: 16,
      numChannels: 1,
      sampleRate: 44_100,
    });
  });

  it('saturates WAV samples outside full scale', () => {
    const { wav } = processAudio({ samples: Float32Array.of(1.5, -1.5, 0.25) });

    expect([...new WaveFile(wav).getSamples()]).toEqual([32_767, -32_767, 8192]);
  });
});

describe('processWavFile', () => {
  const { wav } = processAudio({ samples: createSine({ durationS: 0.5 }) });

  it('reproduces the saved samples', async () => {
    const recording = await processWavFile(wav);

    expect(Buffer.compare(recording.wav, wav)).toBe(0);
  });

  it('lets timers run while it works', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 0);

    await processWavFile(wav);

    expect(onTimeout).toHaveBeenCalled();
  });

  it.each([
    ['an empty', new Uint8Array(0)],
    ['a truncated', wav.subarray(0, 1000)],
    ['a corrupt', new Uint8Array(1000).fill(7)],
  ])('rejects %s file with MEDIA_UNREADABLE', async (_, bytes) => {
    await expect(processWavFile(bytes)).rejects.toMatchObject({ code: 'MEDIA_UNREADABLE' });
  });
});
