import { maxIndex, mean, range } from 'd3-array';
import sharp from 'sharp';

import { addSignals } from '../../../../dev/simulation/signals';
import { synthesizeSound } from '../../../../dev/simulation/synthesizeSound';
import { processAudio } from '../../../../scripts/engine/processAudio';
import { getMelFraction, MAX_FREQUENCY_HZ, MIN_FREQUENCY_HZ } from '../melFilterBank';
import { renderSpectrogram } from '../spectrogram';
import { createSine } from './createSine';

const ONE_SECOND = { durationS: 1, sampleRateHz: 44_100, seed: 1 };

async function readImage(samples: Float32Array) {
  const uri = await renderSpectrogram(processAudio({ samples }).spectra);
  const png = Buffer.from(uri.replace('data:image/png;base64,', ''), 'base64');
  const { data, info } = await sharp(png).greyscale().raw().toBuffer({ resolveWithObject: true });
  const getColumn = (x: number) => range(info.height).map((y) => data[y * info.width + x]);
  return { uri, firstColumn: getColumn(0), lastColumn: getColumn(info.width - 1) };
}

function renderOverNoise(signal: Float32Array) {
  return readImage(signal.map((sample, index) => sample + 0.1 * Math.sin(index ** 2)));
}

describe('renderSpectrogram', () => {
  it.each([500, 2000, 6000])(
    'draws a %d Hz tone at its height on the axis',
    async (frequencyHz) => {
      const { firstColumn } = await renderOverNoise(createSine({ frequencyHz, amplitude: 0.1 }));

      const heightFraction = 1 - (maxIndex(firstColumn) + 0.5) / firstColumn.length;
      expect(heightFraction).toBeCloseTo(getMelFraction(frequencyHz), 1);
    },
  );

  it('draws later sound further right', async () => {
    const lateTone = createSine({ durationS: 1 }).fill(0, 0, 22_050);

    const { firstColumn, lastColumn } = await renderOverNoise(lateTone);

    expect(Math.max(...lastColumn)).toBeGreaterThan(Math.max(...firstColumn));
  });

  it('draws the same colors at another gain', async () => {
    const samples = synthesizeSound({ ...ONE_SECOND, sound: 'healthy' });

    const quiet = await readImage(samples.map((sample) => sample / 8));

    expect(quiet.firstColumn).toEqual((await readImage(samples)).firstColumn);
  });

  it('keeps the colors of the other bands when a loud tone is added', async () => {
    const samples = synthesizeSound({ ...ONE_SECOND, sound: 'healthy' });
    const tone = createSine({ frequencyHz: 6000, amplitude: 0.3, durationS: 1 });
    const getLowerHalfBrightness = async (signal: Float32Array) =>
      mean((await readImage(signal)).firstColumn.slice(48));

    const brightness = await getLowerHalfBrightness(addSignals(samples, tone));

    expect(brightness / (await getLowerHalfBrightness(samples))).toBeCloseTo(1, 1);
  });

  it('keeps the longest recording under 50 KB', async () => {
    const { uri } = await renderOverNoise(createSine({ durationS: 15 }));

    expect(uri.length).toBeLessThan(50_000);
  });
});

it('maps the frequency limits to the bottom and top edges', () => {
  expect([MIN_FREQUENCY_HZ, MAX_FREQUENCY_HZ].map(getMelFraction)).toEqual([0, 1]);
});
