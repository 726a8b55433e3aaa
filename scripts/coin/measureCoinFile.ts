import { getCoinDecodeOptions, locateCoin } from '@/analysis/coin/locateCoin';
import { CodedError } from '@/domain/common/errors';
import { computeCoinDepth, findCoinProblem } from '@/domain/tire/coinGeometry';

import { sharpImageDecoder } from '../common/sharpImageDecoder';

/** Measures the center square of `filePath`. Rejects with a `CodedError` if it needs a retake. */
export async function measureCoinFile(filePath: string, diameterMm: number) {
  const decodeOptions = getCoinDecodeOptions(await sharpImageDecoder.readSize(filePath), null);
  const marks = await locateCoin(await sharpImageDecoder.decodePixels(filePath, decodeOptions));
  const problem = findCoinProblem(marks);
  if (problem) throw new CodedError(problem, `rim is ${JSON.stringify(marks.rim)}`);
  return computeCoinDepth({ ...marks, diameterMm });
}
