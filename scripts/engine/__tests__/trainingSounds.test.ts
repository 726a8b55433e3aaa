import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSine } from '@/analysis/engine/__tests__/createSine';

import { processAudio } from '../processAudio';
import { readAmbientSounds, readRecordings } from '../trainingSounds';

let directory: string;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'training-sounds-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function writeSound(fileName: string, durationS: number) {
  const filePath = path.join(directory, fileName);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, processAudio({ samples: createSine({ durationS }) }).wav);
}

describe('readRecordings', () => {
  async function readLabels(row: string) {
    writeSound('a.wav', 2);
    const manifest = `file,label,source_label,licence_tier\na.wav,${row}\n`;
    writeFileSync(path.join(directory, 'manifest.csv'), manifest);
    return (await readRecordings(directory)).map(({ clip }) => clip.label);
  }

  it('omits a noncommercial clip', async () => {
    expect(await readLabels('healthy,idling,noncommercial')).toEqual([]);
  });

  it.each([
    ['low_oil', 'low_oil'],
    ['exhaust_leak', 'other_fault'],
  ])('labels the other fault %s as %s', async (sourceLabel, expectedLabel) => {
    expect(await readLabels(`other_fault,${sourceLabel},open`)).toEqual([expectedLabel]);
  });
});

describe('readAmbientSounds', () => {
  it('reads only the audio files of subdirectories', async () => {
    writeSound('weather/rain.wav', 2);
    writeFileSync(path.join(directory, 'weather/readme.txt'), 'Rain');

    const sounds = await readAmbientSounds(directory);

    expect(sounds.map(({ length }) => length)).toEqual([88_200]);
  });

  it('rejects a directory in which no sound fills a window', async () => {
    writeSound('click.wav', 1);

    await expect(readAmbientSounds(directory)).rejects.toThrow(/no WAV or Ogg Vorbis file/);
  });
});
