import { readFileSync } from 'node:fs';

import { restoreArchive } from '../../../../testing/backups';
import { createTestContext, createTestServices } from '../../../../testing/createTestServices';
import { createSqliteDatabase } from '../../../../testing/fakes/sqlite';
import { takeStorageSnapshot } from '../../../../testing/storageSnapshot';
import { listVehicleOverviews } from '../../condition/overviews';
import { loadDrafts, loadSettings } from '../preferences';

/** Users' phones hold these formats, so the files are never regenerated. */
function readFixture(fileName, formatVersion = 1) {
  return readFileSync(`testing/fixtures/format-${formatVersion}/${fileName}`);
}

function openDatabaseFixture(formatVersion = 1) {
  return createTestContext(
    createTestServices({ databaseFile: readFixture('tappet.db', formatVersion) }),
  );
}

describe('format 1', () => {
  const keyValueStorage = { getItem: async (key) => readFixture(`${key}.json`).toString() };

  it('opens the database with the result of each check', async () => {
    expect(await listVehicleOverviews(await openDatabaseFixture())).toMatchObject([
      {
        vehicle: { nickname: '小蓝 "Blue" 🚗', odometer: 84_200 },
        condition: {
          status: 'urgent',
          defects: [
            { subject: { issue: 'belt' } },
            { position: 'RR', reading: { minMm: 2.4 } },
            { subject: { zone: 'front', panel: null, kind: 'dent' } },
          ],
        },
      },
    ]);
  });

  it.each(['inspections', 'reports', 'media', 'engineFindings', 'paintFindings', 'tireReadings'])(
    'keeps every value of %s',
    async (tableName) => {
      const original = createSqliteDatabase(readFixture('tappet.db'));
      const columnNames = await original.query(
        `SELECT name FROM pragma_table_info('${tableName}')`,
      );
      const statement = `SELECT ${columnNames.join()} FROM ${tableName} ORDER BY id`;
      const { sqlite } = await openDatabaseFixture();
      expect(await sqlite.query(statement)).toEqual(await original.query(statement));
    },
  );

  it('leaves no row without its parent', async () => {
    const { sqlite } = await openDatabaseFixture();
    expect(await sqlite.query('PRAGMA foreign_key_check')).toEqual([]);
  });

  // backup-zip64.zip is backup.zip, unzipped into a directory and zipped again by `zip -r -fz`.
  describe.each(['backup.zip', 'backup-zip64.zip'])('%s', (fileName) => {
    let context;

    beforeAll(async () => {
      context = await createTestContext();
      await restoreArchive(context, readFixture(fileName));
    });

    it('restores the 17 rows of the database', async () => {
      const { rows } = await takeStorageSnapshot(context);
      expect(rows).toHaveLength(17);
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
    const [
      {
        vehicleId,
        photos: [photo],
      },
    ] = JSON.parse(readFixture('drafts.json'));
    const { zone: _zone, ...tirePhoto } = photo;
    expect(await loadDrafts(keyValueStorage)).toMatchObject([
      {
        vehicleId,
        type: 'tire',
        target: { kind: 'newReport' },
        photos: [{ ...tirePhoto, type: 'tire' }],
        measurements: [
          {
            position: 'FL',
            measurementMethod: 'gauge',
            profile: { innerMm: 4.5, centerMm: 4.5, outerMm: 4.5 },
          },
        ],
        pendingImport: { type: 'tire', tirePosition: 'RL', innerSide: 'right' },
      },
    ]);
  });
});

describe('format 2', () => {
  const keyValueStorage = { getItem: async (key) => readFixture(`${key}.json`, 2).toString() };
  const storedDrafts = JSON.parse(readFixture('drafts.json', 2));

  it('opens the database with its vehicle and open defects', async () => {
    const [{ vehicle, condition }] = await listVehicleOverviews(await openDatabaseFixture(2));
    expect(vehicle).toMatchObject({ nickname: '小蓝 "Blue" 🚗', askingPrice: 8999.5 });
    expect(condition.defects.map(({ subject }) => subject)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ type: 'tire', cause: 'depth' }),
        expect.objectContaining({ type: 'paint', kind: 'dent' }),
      ]),
    );
  });

  it('loads every setting', async () => {
    expect(await loadSettings(keyValueStorage, 'en')).toMatchObject(
      JSON.parse(readFixture('settings.json', 2)),
    );
  });

  it('loads every field of the drafts', async () => {
    expect(await loadDrafts(keyValueStorage)).toMatchObject(storedDrafts);
  });

  describe('backup.zip', () => {
    let context;

    beforeAll(async () => {
      context = await createTestContext();
      await restoreArchive(context, readFixture('backup.zip', 2));
    });

    it('restores the rows of the database', async () => {
      expect((await takeStorageSnapshot(context)).rows).toEqual(
        (await takeStorageSnapshot(await openDatabaseFixture(2))).rows,
      );
    });

    it('restores the drafts, without the import that was pending', async () => {
      expect(await loadDrafts(context.keyValueStorage)).toMatchObject(
        storedDrafts.map((draft) => ({ ...draft, pendingImport: null })),
      );
    });

    it('restores the 8 files of its rows and drafts', () => {
      expect(context.fileStorage.listDocumentPaths()).toHaveLength(8);
    });
  });
});
