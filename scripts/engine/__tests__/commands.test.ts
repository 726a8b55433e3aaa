import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { synthesizeSound } from '../../../dev/simulation/synthesizeSound';
import { createEngineOutput } from '../../../testing/modelOutputs/engine';
import { engineCommands } from '../commands';
import { processAudio } from '../processAudio';

const directory = mkdtempSync(path.join(tmpdir(), 'tappet-engine-'));

afterAll(() => rmSync(directory, { recursive: true }));

it.each([
  { sound: 'healthy', expected: 'ok' },
  { sound: 'clipping', expected: 'uncertain' },
] as const)(
  'analyzes a $sound file without a finding as $expected',
  async ({ sound, expected }) => {
    const samples = synthesizeSound({ sound, durationS: 2, sampleRateHz: 44_100, seed: 1 });
    const filePath = path.join(directory, `${sound}.wav`);
    writeFileSync(filePath, processAudio({ samples }).wav);
    const model = { run: async () => createEngineOutput() };

    const result = await engineCommands.analyzeFile(filePath, model, { isNormalized: false });

    expect(result).toMatchObject({ overall: expected });
  },
);
