import { readFileSync } from 'node:fs';

import { restoreArchive } from '../../../../testing/backups';
import { createTestContext, createTestServices } from '../../../../testing/createTestServices';
import { takeStorageSnapshot } from '../../../../testing/storageSnapshot';
import { listVehicleOverviews } from '../../garage/overviews';
import { loadDrafts, loadSettings } from '../preferences';

/** Users' phones hold these formats, so the files are never regenerated. */
function readFixture(fileName) {
  return readFileSync(`testing/fixtures/format-1/${fileName}`);
}

function openDatabaseFixture() {
  return createTestContext(createTestServices({ databaseFile: readFixture('tappet.db') }));
}

describe('format 1', () => {
  const keyValueStorage = { getItem: async (key) => readFixture(`${key}.json`).toString() };

  it('opens the database with the result of each check', async () => {
    expect(await listVehicleOverviews(await openDatabaseFixture())).toMatchObject([
      {
        vehicle: { nickname: '小蓝 "Blue" 🚗', odometer: 84_200 },
        engineReport: { overall: 'urgent', note: expect.stringContaining('冷启动') },
        paintReport: { paintFindings: [{ kind: 'dent' }] },
        tireReadings: [
          { position: 'FL', minMm: 5 },
          { position: 'RR', minMm: 2.4 },
        ],
      },
    ]);
  });

  // backup-zip64.zip is backup.zip, unzipped into a directory and zipped again by `zip -r -fz`.
  describe.each(['backup.zip', 'backup-zip64.zip'])('%s', (fileName) => {
    let context;

    beforeAll(async () => {
      context = await createTestContext();
      await restoreArchive(context, readFixture(fileName));
    });

    it('restores the 20 rows of the database', async () => {
      const { rows } = await takeStorageSnapshot(context);
      expect(rows).toHaveLength(20);
      expect(rows).toEqual((await takeStorageSnapshot(await openDatabaseFixture())).rows);
    });

    it('restores the file of every media row', async () => {
      const paths = await context.sqlite.query('SELECT localUri FROM media ORDER BY localUri');
      expect(context.fileStorage.listDocumentPaths()).toEqual(paths.flat());
    });
  });

  it('loads every setting', async () => {
    expect(await loadSettings(keyValueStorage, 'en')).toMatchObject(
      JSON.parse(readFixture('settings.json')),
    );
  });

  it('loads every field of a draft', async () => {
    expect(await loadDrafts(keyValueStorage)).toMatchObject(JSON.parse(readFixture('drafts.json')));
  });
});
