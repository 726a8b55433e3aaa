import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';

import { readAudioFile } from '../readAudioFile';

const directory = mkdtempSync(path.join(tmpdir(), 'tappet-audio-'));
afterAll(() => rmSync(directory, { recursive: true }));

function readBytes(bytes: Uint8Array) {
  const filePath = path.join(directory, 'audio');
  writeFileSync(filePath, bytes);
  return readAudioFile(filePath);
}

function createWav({ samples = [0, 0], bitDepth = '16', channelCount = 1, sampleRateHz = 44_100 }) {
  const wav = new WaveFile();
  wav.fromScratch(channelCount, sampleRateHz, bitDepth, samples);
  return wav;
}

describe('readAudioFile', () => {
  it.each([
    { bitDepth: '8', samples: [192, 0] },
    { bitDepth: '16', samples: [2 ** 14, -(2 ** 15)] },
    { bitDepth: '24', samples: [2 ** 22, -(2 ** 23)] },
    { bitDepth: '32', samples: [2 ** 30, -(2 ** 31)] },
    { bitDepth: '32f', samples: [0.5, -1] },
    { bitDepth: '64', samples: [0.5, -1] },
  ])('scales WAV samples of bit depth $bitDepth to [-1, 1]', async (options) => {
    const { samples } = await readBytes(createWav(options).toBuffer());

    expect([...samples]).toEqual([0.5, -1]);
  });

  it('reads float samples under an extensible header', async () => {
    const wav = createWav({ bitDepth: '32f', samples: [0.5, -1, 0, 0], channelCount: 4 });
    Object.assign(wav.fmt, {
      audioFormat: 0xfffe,
      subformat: [3, 0x100000, 0xaa000080, 0x719b3800],
    });

    const { samples } = await readBytes(wav.toBuffer());

    expect([...samples]).toEqual([0.5, -1, 0, 0]);
  });

  it('reports the sample rate and channel count of the file', async () => {
    const format = { sampleRateHz: 96_000, channelCount: 2 };

    expect(await readBytes(createWav(format).toBuffer())).toMatchObject(format);
  });

  it.each([
    ['an empty file', new Uint8Array(0)],
    ['text', Buffer.from('This is not audio.')],
    ['a corrupt Ogg file', Buffer.from('OggS'.padEnd(500, 'x'))],
    ['a WAV file without samples', createWav({ samples: [] }).toBuffer()],
    ['non-finite samples', createWav({ bitDepth: '32f', samples: [Infinity] }).toBuffer()],
    ['an implausible sample rate', createWav({ sampleRateHz: 1 }).toBuffer()],
  ])('rejects %s with MEDIA_UNREADABLE', async (_, bytes) => {
    await expect(readBytes(bytes)).rejects.toMatchObject({ code: 'MEDIA_UNREADABLE' });
  });
});
