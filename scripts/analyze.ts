import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { MODEL_NAMES } from '@/analysis/modelNames';
import { CodedError, getErrorCode } from '@/domain/common/errors';

import { measureCoinFile } from './coin/measureCoinFile';
import { COMMANDS_BY_CHECK, exitWithError } from './common/commandLine';
import { loadModel } from './common/loadModel';

const USAGE =
  'Usage: npm run analyze -- <engine|paint|tire> [--normalized] <file>…\n' +
  '       npm run analyze -- coin --coin-diameter-mm <diameter> <file>…';

/** Resolves to the fields that follow `file` in the output line. */
type FileAnalyzer = (filePath: string) => Promise<object>;

function createCoinAnalyzer(diameterArgument: string | undefined): FileAnalyzer {
  const diameterMm = Number(diameterArgument);
  if (!Number.isFinite(diameterMm) || diameterMm <= 0) {
    throw new Error(
      `--coin-diameter-mm must be a positive number, received ${diameterArgument}\n${USAGE}`,
    );
  }
  return async (filePath) => ({ depthMm: (await measureCoinFile(filePath, diameterMm)).depthMm });
}

async function createModelAnalyzer(name: string, isNormalized: boolean): Promise<FileAnalyzer> {
  const modelName = MODEL_NAMES.find((knownName) => knownName === name);
  if (!modelName) throw new Error(USAGE);
  const model = await loadModel(modelName);
  return (filePath) => COMMANDS_BY_CHECK[modelName].analyzeFile(filePath, model, { isNormalized });
}

async function analyzeFiles(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      normalized: { type: 'boolean', default: false },
      'coin-diameter-mm': { type: 'string' },
    },
    allowPositionals: true,
  });
  const [name, ...files] = positionals;
  if (files.length === 0) throw new Error(USAGE);

  const analyzeFile =
    name === 'coin'
      ? createCoinAnalyzer(values['coin-diameter-mm'])
      : await createModelAnalyzer(name, values.normalized);
  for (const file of files) {
    try {
      if (!existsSync(file)) throw new CodedError('MEDIA_MISSING', 'file does not exist');
      console.log(JSON.stringify({ file, ...(await analyzeFile(file)) }));
    } catch (error) {
      console.log(JSON.stringify({ file, errorCode: getErrorCode(error) }));
      console.error(`${file}: ${String(error)}`);
    }
  }
}

analyzeFiles().catch(exitWithError);
