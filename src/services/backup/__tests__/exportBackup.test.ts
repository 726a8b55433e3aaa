import { format } from 'date-fns/format';
import { unzipSync } from 'fflate';

import { exportArchive } from '../../../../testing/backups';
import { createTestContext } from '../../../../testing/createTestServices';
import { addCompleteVehicle } from '../../../../testing/seedGarage';
import * as schema from '../../database/schema';
import { exportBackup } from '../exportBackup';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await addCompleteVehicle(context);
});

describe('exportBackup', () => {
  it('writes the manifest, every table of the schema and every media file', async () => {
    const tablePaths = Object.keys(schema).map((tableName) => `tables/${tableName}.jsonl`);
    const expectedPaths = [
      'manifest.json',
      'drafts.jsonl',
      ...tablePaths,
      ...context.fileStorage.listDocumentPaths(),
    ];
    expect(Object.keys(unzipSync(await exportArchive(context))).sort()).toEqual(
      expectedPaths.sort(),
    );
  });

  it("replaces an earlier export with one named after today's date", async () => {
    const { fileStorage } = context;
    fileStorage.files.set(
      fileStorage.getCacheUri('backups/Tappet-backup-2020-01-01.zip'),
      new Uint8Array(1),
    );
    await exportArchive(context);
    expect(fileStorage.listCachePaths()).toEqual([
      `backups/Tappet-backup-${format(Date.now(), 'yyyy-MM-dd')}.zip`,
    ]);
  });

  it('skips a missing media file', async () => {
    const { fileStorage } = context;
    await fileStorage.deleteFile(fileStorage.getDocumentUri(fileStorage.listDocumentPaths()[0]));
    const paths = Object.keys(unzipSync(await exportArchive(context)));
    expect(paths.filter((path) => path.startsWith('media/')).sort()).toEqual(
      fileStorage.listDocumentPaths(),
    );
  });

  it('reports progress that rises to 1', async () => {
    const fractions = [];
    await exportBackup(context, { onProgress: (fraction) => fractions.push(fraction) });
    expect(fractions[0]).toBeLessThan(0.5);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });

  it('leaves no file when it is cancelled', async () => {
    const controller = new AbortController();
    const control = { onProgress: () => controller.abort(), signal: controller.signal };
    await expect(exportBackup(context, control)).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(context.fileStorage.listCachePaths()).toEqual([]);
  });

  it('rejects and leaves no partial file when the media exceeds free storage', async () => {
    context.fileStorage.freeBytes = 1000;
    await expect(exportArchive(context)).rejects.toMatchObject({ code: 'BACKUP_EXCEEDS_STORAGE' });
    expect(context.fileStorage.listCachePaths()).toEqual([]);
  });
});
