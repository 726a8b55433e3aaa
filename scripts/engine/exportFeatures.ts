import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { SAMPLE_RATE_HZ } from '@/analysis/engine/audioFormat';
import {
  splitIntoWindows,
  WINDOW_SAMPLE_COUNT,
  type AnalysisWindow,
} from '@/analysis/engine/modelInput';
import { createSpectrumExtractor } from '@/analysis/engine/spectrumExtractor';
import { encodePcm } from '@/analysis/engine/wav';

import { EXAMPLE_GENERATORS_BY_ORIGIN, type TrainingExample } from './trainingExamples';
import { readAmbientSounds, readRecordings } from './trainingSounds';
import { createRandom } from '../../dev/simulation/random';
import { scaleSignal } from '../../dev/simulation/signals';

const USAGE =
  'Usage: tsx scripts/engine/exportFeatures.ts --dataset-directory <path> ' +
  '--ambient-directory <path> --output-directory <path> [--seed <integer>] [--origin <name>]...';
const INDEX_HEADER = 'label,second_label,file,group_id,fold,source,licence_tier,background_source';
const STEPS_PER_DB = 100;

/** Uses the whole 16-bit range. The model is invariant to gain. */
function normalizePeak(samples: Float32Array): Float32Array {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return peak > 0 ? scaleSignal(samples, 1 / peak) : samples;
}

function extractWindows(samples: Float32Array): AnalysisWindow[] {
  const extractor = createSpectrumExtractor();
  extractor.update(samples);
  return splitIntoWindows({ samples, spectra: extractor.getSpectra() });
}

/** Returns the model input as 16-bit integers, which training/engine/model_input.py decodes. */
function encodeWindow({ logMelDb, linearSpectrumDb, samples }: AnalysisWindow): Buffer {
  const parts = [
    new Int16Array(scaleSignal(logMelDb, STEPS_PER_DB)),
    new Int16Array(scaleSignal(linearSpectrumDb, STEPS_PER_DB)),
    encodePcm(samples),
  ];
  return Buffer.concat(parts.map((part) => new Uint8Array(part.buffer)));
}

/** Writes one record per window to `<basePath>.bin`, then one row per record to `<basePath>.csv`. */
function writeExamples(examples: Iterable<TrainingExample>, basePath: string): void {
  const rows = [INDEX_HEADER];
  writeFileSync(`${basePath}.bin`, '');
  for (const { samples, label, secondLabel, clip, backgroundClip } of examples) {
    const clipFields = [clip?.file, clip?.group_id, clip?.fold, clip?.source, clip?.licence_tier];
    for (const window of extractWindows(normalizePeak(samples))) {
      appendFileSync(`${basePath}.bin`, encodeWindow(window));
      rows.push([label, secondLabel, ...clipFields, backgroundClip?.source].join(','));
    }
  }
  writeFileSync(`${basePath}.csv`, `${rows.join('\n')}\n`);
  console.log(`${basePath}.bin: ${rows.length - 1} windows`);
}

async function exportFeatures(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'dataset-directory': { type: 'string' },
      'ambient-directory': { type: 'string' },
      'output-directory': { type: 'string' },
      seed: { type: 'string', default: '0' },
      origin: {
        type: 'string',
        multiple: true,
        default: Object.keys(EXAMPLE_GENERATORS_BY_ORIGIN),
      },
    },
  });
  const {
    'dataset-directory': datasetDirectory,
    'ambient-directory': ambientDirectory,
    'output-directory': outputDirectory,
  } = values;
  if (!datasetDirectory || !ambientDirectory || !outputDirectory) throw new Error(USAGE);

  const sounds = {
    recordings: await readRecordings(datasetDirectory),
    ambientSounds: await readAmbientSounds(ambientDirectory),
  };
  mkdirSync(outputDirectory, { recursive: true });
  const random = createRandom(Number(values.seed));
  for (const [origin, generateExamples] of Object.entries(EXAMPLE_GENERATORS_BY_ORIGIN)) {
    const context = {
      sampleCount: WINDOW_SAMPLE_COUNT,
      sampleRateHz: SAMPLE_RATE_HZ,
      random: random.fork(),
    };
    // Each origin has its own generator, so its examples do not depend on which others are exported.
    if (!values.origin.includes(origin)) continue;
    writeExamples(generateExamples(context, sounds), path.join(outputDirectory, origin));
  }
}

void exportFeatures();
