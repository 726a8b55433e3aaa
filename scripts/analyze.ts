import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { MODEL_NAMES } from '@/analysis/modelNames';
import { CodedError, getErrorCode } from '@/domain/common/errors';

import { COMMANDS_BY_CHECK, exitWithError } from './common/commandLine';
import { loadModel } from './common/loadModel';

const USAGE = 'Usage: npm run analyze -- <engine|paint|tire> [--normalized] <file>…';

async function analyzeFiles(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { normalized: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const [typeArgument, ...files] = positionals;
  const type = MODEL_NAMES.find((name) => name === typeArgument);
  if (!type || files.length === 0) throw new Error(USAGE);

  const model = await loadModel(type);
  const options = { isNormalized: values.normalized };
  for (const file of files) {
    try {
      if (!existsSync(file)) throw new CodedError('MEDIA_MISSING', 'file does not exist');
      const result = await COMMANDS_BY_CHECK[type].analyzeFile(file, model, options);
      console.log(JSON.stringify({ file, ...result }));
    } catch (error) {
      console.log(JSON.stringify({ file, errorCode: getErrorCode(error) }));
      console.error(`${file}: ${String(error)}`);
    }
  }
}

analyzeFiles().catch(exitWithError);
