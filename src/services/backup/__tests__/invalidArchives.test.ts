import { range } from 'd3-array';
import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';

import {
  exportArchive,
  replaceColumns,
  replaceEntry,
  restoreArchive,
} from '../../../../testing/backups';
import { createTestContext } from '../../../../testing/createTestServices';
import { addPaintReport, addVehicle } from '../../../../testing/seed';
import { addInspectedVehicle } from '../../../../testing/seedGarage';
import { EMPTY_SNAPSHOT, takeStorageSnapshot } from '../../../../testing/storageSnapshot';

let archive, target;

async function createPaintGarage() {
  const context = await createTestContext();
  await addPaintReport(context, { vehicleId: await addVehicle(context) });
  return context;
}

beforeAll(async () => {
  const source = await createTestContext();
  await addInspectedVehicle(source);
  archive = await exportArchive(source);
});

beforeEach(async () => {
  target = await createPaintGarage();
});

function invertByte(bytes, index) {
  const copy = bytes.slice();
  copy[index] ^= 0xff;
  return copy;
}

async function expectRejectionWithoutChange(bytes, code) {
  const expected = await takeStorageSnapshot(target);
  await expect(restoreArchive(target, bytes)).rejects.toMatchObject({ code });
  expect(await takeStorageSnapshot(target)).toEqual(expected);
}

describe('restoreBackup', () => {
  it.each([
    ['an empty file', () => new Uint8Array()],
    ['half a file', () => archive.subarray(0, archive.length / 2)],
    ['a file without its last byte', () => archive.subarray(0, -1)],
    ['a changed media byte', () => invertByte(archive, archive.length - 5000)],
    ['a missing table', () => replaceEntry(archive, 'tables/tireReadings.jsonl', null)],
    ['a row that is not JSON', () => replaceEntry(archive, 'tables/tireReadings.jsonl', '{\n')],
    ['an unterminated row', () => replaceEntry(archive, 'tables/tireReadings.jsonl', '{')],
    ['an unknown check type', () => replaceColumns(archive, 'reports', { type: 'brakes' })],
    ['an invalid currency', () => replaceColumns(archive, 'vehicles', { currency: '$' })],
    ['an invalid date', () => replaceColumns(archive, 'reports', { createdAt: 9e15 })],
    ['a probability above 1', () => replaceColumns(archive, 'engineFindings', { probability: 2 })],
    ['a minimum above the depths', () => replaceColumns(archive, 'tireReadings', { minMm: 8 })],
    ['a photo without a size', () => replaceColumns(archive, 'media', { width: null })],
    [
      'a remote spectrogram',
      () => replaceColumns(archive, 'media', { spectrogramUri: 'https://example.invalid/a.png' }),
    ],
    [
      'a report without its vehicle',
      () => replaceColumns(archive, 'reports', { vehicleId: 'absent' }),
    ],
    [
      'a reading without its report',
      () => replaceColumns(archive, 'tireReadings', { reportId: 'absent' }),
    ],
  ])('rejects %s as damaged', async (_description, createBytes) => {
    await expectRejectionWithoutChange(createBytes(), 'BACKUP_DAMAGED');
  });

  it.each([
    ['a file that is not a ZIP file', () => strToU8('%PDF-1.7 and more than 22 bytes')],
    ['a ZIP file without a manifest', () => zipSync({ 'notes.txt': strToU8('notes') })],
    ["another app's manifest", () => zipSync({ 'manifest.json': strToU8('{"version":7}') })],
  ])('rejects %s as foreign', async (_description, createBytes) => {
    await expectRejectionWithoutChange(createBytes(), 'BACKUP_FOREIGN');
  });

  // The fixture is the format 1 backup without its media, zipped again by `zip -r -P secret`.
  it('rejects a password-protected ZIP file as encrypted', async () => {
    const bytes = readFileSync('testing/fixtures/encrypted-backup.zip');
    await expectRejectionWithoutChange(bytes, 'BACKUP_ENCRYPTED');
  });

  it('rejects a cover photo outside the media directory', async () => {
    const coverPhoto = { id: 'a', localUri: 'SQLite/tappet.db', width: 1, height: 1 };
    await expectRejectionWithoutChange(
      replaceColumns(archive, 'vehicles', { coverPhoto }),
      'BACKUP_UNSAFE_ENTRY',
    );
  });

  it('rejects a newer version', async () => {
    const manifest = JSON.stringify({ format: 'tappet-backup', version: 999 });
    await expectRejectionWithoutChange(
      replaceEntry(archive, 'manifest.json', manifest),
      'BACKUP_NEWER_VERSION',
    );
  });

  it.each(['../a.jpg', 'media/../a.jpg', 'media\\..\\a.jpg', '/a.jpg', 'C:/a.jpg'])(
    'rejects an entry named %s',
    async (path) => {
      await expectRejectionWithoutChange(
        replaceEntry(archive, path, 'content'),
        'BACKUP_UNSAFE_ENTRY',
      );
    },
  );

  it.each(['SQLite/tappet.db', 'media/../SQLite/tappet.db', 'media/..', 'media/%2e%2e%2fa.jpg'])(
    'rejects a media row that points to %s',
    async (localUri) => {
      await expectRejectionWithoutChange(
        replaceColumns(archive, 'media', { localUri }),
        'BACKUP_UNSAFE_ENTRY',
      );
    },
  );

  it('rejects an archive that would leave too little storage for a check', async () => {
    target.fileStorage.freeBytes = 50_500_000;
    await expectRejectionWithoutChange(archive, 'BACKUP_EXCEEDS_STORAGE');
  });

  it('restores wholly or names a backup error, whichever byte is corrupt', async () => {
    const source = await createPaintGarage();
    const smallArchive = await exportArchive(source);
    const sourceSnapshot = await takeStorageSnapshot(source);
    let context = await createTestContext();
    for (const index of range(0, smallArchive.length, 7)) {
      const [{ reason }] = await Promise.allSettled([
        restoreArchive(context, invertByte(smallArchive, index)),
      ]);
      if (reason) expect(reason.code).toMatch(/^BACKUP_/);
      expect(await takeStorageSnapshot(context)).toEqual(reason ? EMPTY_SNAPSHOT : sourceSnapshot);
      if (!reason) context = await createTestContext();
    }
  });
});
