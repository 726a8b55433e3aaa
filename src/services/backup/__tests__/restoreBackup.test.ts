import { range } from 'd3-array';
import { unzipSync, zipSync } from 'fflate';

import {
  createArchiveFile,
  exportArchive,
  restoreArchive,
  transferBackup,
} from '../../../../testing/backups';
import { createTestContext, createTestServices } from '../../../../testing/createTestServices';
import { addTireReport } from '../../../../testing/seed';
import { addCompleteVehicle } from '../../../../testing/seedGarage';
import { EMPTY_SNAPSHOT, takeStorageSnapshot } from '../../../../testing/storageSnapshot';
import { reopenReport } from '../../capture/amendReport';
import * as schema from '../../database/schema';
import { getReport } from '../../reports/reportQueries';
import { deleteAllData } from '../../storage/deletion';
import { restoreBackup } from '../restoreBackup';

const SETTINGS = { depthUnit: '32nds', alertThresholdMm: 3.5, remindersOn: false };

let source, target, ids;

beforeEach(async () => {
  source = await createTestContext(createTestServices(), SETTINGS);
  target = await createTestContext();
  ids = await addCompleteVehicle(source);
});

async function expectEqualStorage() {
  expect(await takeStorageSnapshot(target)).toEqual(await takeStorageSnapshot(source));
}

describe('restoreBackup', () => {
  it('returns every row and media byte after Delete all data', async () => {
    const expected = await takeStorageSnapshot(source);
    const archive = await exportArchive(source);
    await deleteAllData(source);
    await restoreArchive(source, archive);
    expect(await takeStorageSnapshot(source)).toEqual(expected);
  });

  it('is tested with rows in every table', async () => {
    const { rows } = await takeStorageSnapshot(source);
    expect(new Set(rows.map((row) => row.split(' ')[0]))).toEqual(new Set(Object.keys(schema)));
  });

  it('lists each added record', async () => {
    const { added } = await transferBackup(source, target);
    expect(added.map(({ kind }) => kind)).toEqual([
      'vehicle',
      'inspection',
      'checklistAnswer',
      'tireSet',
      'tire',
      'tireChange',
      'defectResolution',
      'defectNote',
      'engineReport',
      'paintReport',
      'tireReport',
      'tireReport',
    ]);
  });

  it('returns the settings for an empty garage', async () => {
    expect((await transferBackup(source, target)).settings).toEqual(SETTINGS);
  });

  it('counts the files that the backup lacks', async () => {
    const entries = Object.entries(unzipSync(await exportArchive(source)));
    const archive = zipSync(
      Object.fromEntries(entries.filter(([path]) => !path.startsWith('media/'))),
    );
    expect(await restoreArchive(target, archive)).toMatchObject({ missingFileCount: 6 });
  });

  it.each([0.01, 0.9])('changes nothing when it is cancelled at the fraction %d', async (limit) => {
    const archiveUri = createArchiveFile(target, await exportArchive(source));
    const controller = new AbortController();
    const onProgress = (fraction) => fraction >= limit && controller.abort();
    await expect(
      restoreBackup(target, { archiveUri, onProgress, signal: controller.signal }),
    ).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(await takeStorageSnapshot(target)).toEqual(EMPTY_SNAPSHOT);
  });

  it('restores tables that span several pages', async () => {
    for (const odometer of range(97)) {
      await addTireReport(source, {
        vehicleId: ids.vehicleId,
        odometer,
        gaugeDepthsMm: { FL: 5, FR: 5, RL: 5, RR: 5 },
      });
    }
    await restoreArchive(target, await exportArchive(source));
    await expectEqualStorage();
  });

  it('restores the backup of an empty garage', async () => {
    expect(await restoreArchive(source, await exportArchive(target))).toMatchObject({
      added: [],
      updated: [],
      skipped: [],
    });
  });

  it('restores a media file that contains ZIP signatures', async () => {
    const { fileStorage } = source;
    fileStorage.files.set(
      fileStorage.getDocumentUri(fileStorage.listDocumentPaths()[0]),
      await exportArchive(target),
    );
    await restoreArchive(target, await exportArchive(source));
    await expectEqualStorage();
  });

  it('restores a report whose media file was missing at export', async () => {
    const { fileStorage } = source;
    await fileStorage.deleteFile(fileStorage.getDocumentUri(fileStorage.listDocumentPaths()[0]));
    await restoreArchive(target, await exportArchive(source));
    await expectEqualStorage();
  });

  it.each([
    ['a root directory', (path) => `备份 copy/${path}`],
    ['backslashes', (path) => path.replace('/', '\\')],
  ])('restores a recompressed archive with %s', async (_description, renameEntry) => {
    const entries = {
      ...unzipSync(await exportArchive(source)),
      'media/.DS_Store': new Uint8Array(9),
    };
    const renamedEntries = Object.entries(entries).map(([path, bytes]) => [
      renameEntry(path),
      bytes,
    ]);
    await restoreArchive(
      target,
      zipSync({
        '__MACOSX/._manifest.json': new Uint8Array(9),
        ...Object.fromEntries(renamedEntries),
      }),
    );
    await expectEqualStorage();
  });

  it('restores an analysing report as failed', async () => {
    await reopenReport(source, ids.engineReportId);
    await restoreArchive(target, await exportArchive(source));
    expect(await getReport(target, ids.engineReportId)).toMatchObject({
      status: 'failed',
      errorCode: 'INTERRUPTED',
    });
  });

  it('reports progress that rises to 1', async () => {
    const fractions = [];
    await restoreArchive(target, await exportArchive(source), (fraction) =>
      fractions.push(fraction),
    );
    expect(fractions[0]).toBeLessThan(0.5);
    expect(fractions).toEqual([...fractions].sort());
    expect(fractions.at(-1)).toBe(1);
  });

  it("deletes the picker's copy of the archive", async () => {
    await restoreArchive(target, await exportArchive(source));
    expect(target.fileStorage.listCachePaths()).toEqual([]);
  });
});
