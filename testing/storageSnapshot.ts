import { createHash } from 'node:crypto';

import type { TestServices } from './createTestServices';

/** Resolves to every row of every table, and a hash of every file in the document directory. */
export async function takeStorageSnapshot({ sqlite, fileStorage }: TestServices) {
  const tableNames = await sqlite.query(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name != '__drizzle_migrations'",
  );
  const rows: string[] = [];
  for (const [tableName] of tableNames) {
    const tableRows = await sqlite.query(`SELECT * FROM ${tableName} ORDER BY id`);
    rows.push(...tableRows.map((row) => `${tableName} ${JSON.stringify(row)}`));
  }
  const files = fileStorage.listDocumentPaths().map((path) => {
    const bytes = fileStorage.readBytes(fileStorage.getDocumentUri(path));
    return `${path} ${createHash('sha1').update(bytes).digest('hex')}`;
  });
  return { rows, files };
}

export const EMPTY_SNAPSHOT = { rows: [], files: [] };
