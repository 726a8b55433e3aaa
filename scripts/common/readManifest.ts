import { parse } from 'csv-parse/sync';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads `manifest.csv` in `datasetDirectory`; each row maps a column name to its text. */
export function readManifest<Column extends string>(
  datasetDirectory: string,
): Record<Column, string>[] {
  const content = readFileSync(path.join(datasetDirectory, 'manifest.csv'));
  return parse(content, { columns: true, bom: true, skipEmptyLines: true });
}
