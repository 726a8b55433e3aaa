import { parseArgs } from 'node:util';

import { MODEL_NAMES } from '@/analysis/modelNames';

import { writeAccuracyFile } from './common/accuracyFile';
import { COMMANDS_BY_CHECK, exitWithError } from './common/commandLine';
import { SHIPPED_MODEL_DIRECTORY } from './common/loadModel';

const USAGE =
  'Usage: npm run evaluate -- <engine|paint|tire> --dataset-directory <path> ' +
  '[--model-directory <path>] [--fold <name>]';

async function evaluateModel(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      'dataset-directory': { type: 'string' },
      'model-directory': { type: 'string', default: SHIPPED_MODEL_DIRECTORY },
      fold: { type: 'string' },
    },
    allowPositionals: true,
  });
  const type = MODEL_NAMES.find((name) => name === positionals[0]);
  const datasetDirectory = values['dataset-directory'];
  if (!type || !datasetDirectory) throw new Error(USAGE);

  const metricsByName = await COMMANDS_BY_CHECK[type].evaluateDataset({
    datasetDirectory,
    modelDirectory: values['model-directory'],
    fold: values.fold,
  });
  // One fold is not the whole evaluation, so its figures do not describe the model.
  if (values.fold === undefined) {
    writeAccuracyFile(type, values['model-directory'], metricsByName);
  }

  const metrics = Object.entries(metricsByName);
  for (const [name, { value, sampleCount, interval }] of metrics) {
    const bounds = interval.map((bound) => bound.toFixed(3)).join('–');
    console.log(`${name.padEnd(40)} ${value.toFixed(3)}  95% CI ${bounds}  n=${sampleCount}`);
  }
  console.log(
    JSON.stringify(Object.fromEntries(metrics.map(([name, { value }]) => [name, value]))),
  );
}

evaluateModel().catch(exitWithError);
