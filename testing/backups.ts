import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { exportBackup } from '@/services/backup/exportBackup';
import { getTablePath, type TableName } from '@/services/backup/format';
import { restoreBackup } from '@/services/backup/restoreBackup';

import { createTestContext, type TestContext, type TestServices } from './createTestServices';

export async function exportArchive(context: TestContext): Promise<Uint8Array> {
  return context.fileStorage.readBytes(await exportBackup(context, { onProgress: () => {} }));
}

/** Writes `archive` to the cache, as the picker does, and returns its URI. */
export function createArchiveFile({ fileStorage }: TestServices, archive: Uint8Array): string {
  const uri = fileStorage.getCacheUri('picked.zip');
  fileStorage.files.set(uri, archive);
  return uri;
}

export function restoreArchive(
  context: TestContext,
  archive: Uint8Array,
  onProgress = (_fraction: number) => {},
) {
  return restoreBackup(context, { archiveUri: createArchiveFile(context, archive), onProgress });
}

/** Returns a copy of `archive` in which the entry at `path` has `content`, or is absent for null. */
export function replaceEntry(archive: Uint8Array, path: string, content: string | null) {
  const entries = unzipSync(archive);
  if (content === null) delete entries[path];
  else entries[path] = strToU8(content);
  return zipSync(entries, { level: 0 });
}

/** Returns a copy of `archive` in which every row of a table has `columns`. */
export function replaceColumns(archive: Uint8Array, tableName: TableName, columns: object) {
  const path = getTablePath(tableName);
  const content = strFromU8(unzipSync(archive)[path]).replace(/.+/g, (line) =>
    JSON.stringify({ ...JSON.parse(line), ...columns }),
  );
  return replaceEntry(archive, path, content);
}

/** Restores the current data of `source` onto `target`. */
export async function transferBackup(source: TestContext, target: TestContext) {
  return restoreArchive(target, await exportArchive(source));
}

/** Resolves to a second phone that has the data of `source`. */
export async function createSecondPhone(source: TestContext): Promise<TestContext> {
  const phone = await createTestContext();
  await transferBackup(source, phone);
  return phone;
}

/** Makes each `Date.now()` later than the last, so that no two edits tie. */
export function mockAdvancingClock(): void {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => ++now);
}
