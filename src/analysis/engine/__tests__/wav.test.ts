import { processAudio } from '../../../../scripts/engine/processAudio';
import { readWavPcm, scaleWav } from '../wav';

describe('scaleWav', () => {
  const { wav } = processAudio({ samples: new Float32Array(6 * 44_100).fill(0.5) });

  it('multiplies every sample by the gain', async () => {
    expect(new Set(readWavPcm(await scaleWav(wav, 0.25)))).toEqual(new Set([4096]));
  });

  it('leaves its input unchanged', async () => {
    await scaleWav(wav, 0.25);

    expect(readWavPcm(wav)[0]).toBe(16_384);
  });
});
