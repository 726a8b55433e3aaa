import { readFileSync } from 'node:fs';

import {
  exportArchive,
  mockAdvancingClock,
  replaceColumns,
  restoreArchive,
  transferBackup,
} from '../../../../testing/backups';
import { createEvenMeasurement, createVehicleDetails } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { cloneServices, truncateFiles } from '../../../../testing/faultInjection';
import { addPaintReport, addPhoto, addTireReport } from '../../../../testing/seed';
import { addCompleteVehicle } from '../../../../testing/seedGarage';
import { takeStorageSnapshot } from '../../../../testing/storageSnapshot';
import { amendReport, reopenReport } from '../../capture/amendReport';
import { analyzeReport } from '../../capture/analyzeReport';
import { undoResolution } from '../../condition/resolutions';
import { getVehicle, saveVehicle } from '../../garage/vehicles';
import { updateInspection } from '../../inspection/inspections';
import { addUserFinding, setFindingDismissed } from '../../paint/findings';
import { removeFromReport } from '../../reports/removeFromReport';
import { saveNote } from '../../reports/reportEdits';
import { getReport } from '../../reports/reportQueries';
import { deleteReport } from '../../storage/deletion';
import { saveMeasurement } from '../../tires/measurements';
import { deleteTireChange, listTireChanges } from '../../tires/tireChanges';

const VIN = '1HGCM82633A004352';

let garage, phoneA, phoneB, ids, archive;

beforeAll(async () => {
  mockAdvancingClock();
  garage = await createTestContext();
  ids = await addCompleteVehicle(garage);
  ids.twoPhotoReportId = await addPaintReport(garage, {
    vehicleId: ids.vehicleId,
    photos: [{ findings: [{ kind: 'chip' }] }, { zone: 'roof' }],
  });
  truncateFiles(garage);
  archive = await exportArchive(garage);
});

beforeEach(async () => {
  phoneA = await createTestContext(await cloneServices(garage));
  phoneB = await createTestContext(await cloneServices(garage));
});

function editVehicle(phone, details) {
  return saveVehicle(phone, { vehicleId: ids.vehicleId, details: createVehicleDetails(details) });
}

function editNote(phone, reportId = ids.tireReportId) {
  return saveNote(phone, { reportId, note: 'Seen by the garage' });
}

function enterGaugeValue(phone, position = 'RR') {
  const measurement = createEvenMeasurement(position, 1);
  return saveMeasurement(phone, { reportId: ids.tireReportId, measurement });
}

async function retakeTirePhoto(phone) {
  const reportId = ids.tireReportId;
  const photos = [await addPhoto(phone, { tirePosition: 'RR' })];
  await amendReport(phone, { reportId, content: { type: 'tire', photos, measurements: [] } });
  await analyzeReport(phone, { reportId });
}

async function dismissFinding(phone) {
  const { paintFindings } = await getReport(phone, ids.paintReportId);
  await setFindingDismissed(phone, { findingId: paintFindings[0].id, isDismissed: true });
}

async function markDamage(phone) {
  const { photos } = await getReport(phone, ids.paintReportId);
  const box = { x: 0.1, y: 0.1, w: 0.2, h: 0.2 };
  await addUserFinding(phone, { mediaId: photos[0].id, kind: 'chip', box, depthClass: null });
}

function removeTire(phone, position = 'RR') {
  return removeFromReport(phone, { reportId: ids.tireReportId, position });
}

async function removePaintPhoto(phone) {
  const reportId = ids.twoPhotoReportId;
  const { photos } = await getReport(phone, reportId);
  await removeFromReport(phone, { reportId, photoId: photos[0].id });
}

async function undoTireChange(phone) {
  const [{ id }] = await listTireChanges(phone, ids.vehicleId);
  await deleteTireChange(phone, id);
}

async function undoRepair(phone) {
  const [[id]] = await phone.sqlite.query('SELECT id FROM defectResolutions');
  await undoResolution(phone, id);
}

describe.each([
  ['nickname', 'vehicle', (phone) => editVehicle(phone, { nickname: 'Renamed' })],
  ['note', 'tireReport', editNote],
  ['gauge correction', 'tireReport', enterGaugeValue],
  ['retake', 'tireReport', retakeTirePhoto],
  ['removal of a tire photo', 'tireReport', removeTire],
  ['removal of a gauge value', 'tireReport', (phone) => removeTire(phone, 'FL')],
  ['removal of a paint photo', 'paintReport', removePaintPhoto],
  ['dismissal', 'paintReport', dismissFinding],
  [
    'inspection state',
    'inspection',
    (phone) => updateInspection(phone, { id: ids.inspectionId, completedAt: Date.now() }),
  ],
  ['undo of a tire change', 'tireChange', undoTireChange],
  ['undo of a repair', 'defectResolution', undoRepair],
])('a later %s', (_description, kind, editGarage) => {
  beforeEach(() => editGarage(phoneA));

  it('survives an older backup, whose version is listed as skipped', async () => {
    const expected = await takeStorageSnapshot(phoneA);
    const result = await restoreArchive(phoneA, archive);
    expect(await takeStorageSnapshot(phoneA)).toEqual(expected);
    expect(result).toMatchObject({ added: [], updated: [], skipped: [{ kind }] });
  });

  it('arrives with a later backup, and is listed as updated', async () => {
    const result = await transferBackup(phoneA, phoneB);
    expect(await takeStorageSnapshot(phoneB)).toEqual(await takeStorageSnapshot(phoneA));
    expect(result).toMatchObject({ added: [], updated: [{ kind }], skipped: [] });
  });
});

describe('edits on two phones', () => {
  it('keep the VIN of phone B when phone A only ran a check', async () => {
    await editVehicle(phoneB, { vin: VIN });
    await addTireReport(phoneA, {
      vehicleId: ids.vehicleId,
      odometer: 90_000,
      gaugeDepthsMm: { FL: 5 },
    });
    await transferBackup(phoneA, phoneB);
    expect(await getVehicle(phoneB, ids.vehicleId)).toMatchObject({ vin: VIN, odometer: 90_000 });
  });

  it('keep the VIN of phone B when phone A renamed the vehicle later', async () => {
    await editVehicle(phoneB, { vin: VIN });
    await editVehicle(phoneA, { nickname: 'Renamed' });
    await transferBackup(phoneA, phoneB);
    expect(await getVehicle(phoneB, ids.vehicleId)).toMatchObject({
      vin: VIN,
      nickname: 'Renamed',
    });
  });

  it('keep a cover photo that a later version of the vehicle lacks', async () => {
    await restoreArchive(
      phoneB,
      replaceColumns(archive, 'vehicles', { coverPhoto: null, updatedAt: Date.now() }),
    );
    expect(phoneB.fileStorage.listDocumentPaths()).toEqual(garage.fileStorage.listDocumentPaths());
  });

  it('keep a note when the other phone retook a photo later', async () => {
    await editNote(phoneB);
    await retakeTirePhoto(phoneA);
    await transferBackup(phoneA, phoneB);
    expect((await getReport(phoneB, ids.tireReportId)).note).toBe('Seen by the garage');
  });

  it('keep an added reading when the other phone wrote a note later', async () => {
    await enterGaugeValue(phoneB, 'RL');
    await editNote(phoneA);
    await transferBackup(phoneA, phoneB);
    expect((await getReport(phoneB, ids.tireReportId)).tireReadings).toHaveLength(3);
  });

  it('combine a mark and a dismissal on one photo', async () => {
    await markDamage(phoneA);
    await dismissFinding(phoneB);
    await transferBackup(phoneA, phoneB);
    expect((await getReport(phoneB, ids.paintReportId)).paintFindings).toMatchObject([
      { kind: 'dent', dismissedAt: expect.any(Number) },
      { kind: 'chip', origin: 'user' },
    ]);
  });

  it('leave no report empty when each phone removed another item', async () => {
    await removeTire(phoneB, 'FL');
    await removeTire(phoneA, 'RR');
    await transferBackup(phoneA, phoneB);
    expect((await getReport(phoneB, ids.tireReportId)).tireReadings).toMatchObject([
      { position: 'RR' },
    ]);
  });

  it('complete a report that an earlier backup held while it was analysing', async () => {
    await reopenReport(phoneA, ids.tireReportId);
    const earlierArchive = await exportArchive(phoneA);
    await analyzeReport(phoneA, { reportId: ids.tireReportId });
    await restoreArchive(phoneB, earlierArchive);
    await transferBackup(phoneA, phoneB);
    expect((await getReport(phoneB, ids.tireReportId)).status).toBe('complete');
  });
});

describe('edits under format 1, which have no date', () => {
  const original = readFileSync('testing/fixtures/format-1/backup.zip');
  const withNote = replaceColumns(original, 'reports', { note: 'Cold start' });
  const withoutNote = replaceColumns(original, 'reports', { note: null });
  const withGaugeValue = replaceColumns(original, 'tireReadings', {
    measurementMethod: 'gauge',
    innerMm: 3,
    centerMm: 3,
    outerMm: 3,
    minMm: 3,
  });

  async function selectAfterRestores(archives, statement) {
    const phone = await createTestContext();
    for (const bytes of archives) await restoreArchive(phone, bytes);
    return (await phone.sqlite.query(statement)).flat();
  }

  it.each([
    ['first', [withNote, withoutNote]],
    ['second', [withoutNote, withNote]],
  ])('keep the note of the %s backup', async (_order, archives) => {
    expect(await selectAfterRestores(archives, 'SELECT DISTINCT note FROM reports')).toEqual([
      'Cold start',
    ]);
  });

  it.each([
    ['first', [withGaugeValue, original]],
    ['second', [original, withGaugeValue]],
  ])('keep the gauge correction of the %s backup', async (_order, archives) => {
    const statement = "SELECT minMm FROM tireReadings WHERE position = 'RR'";
    expect(await selectAfterRestores(archives, statement)).toEqual([3]);
  });

  it('keep a VIN when a check advanced the vehicle of the other phone', async () => {
    const archives = [
      replaceColumns(original, 'vehicles', { vin: VIN }),
      replaceColumns(original, 'vehicles', { vin: null, updatedAt: Date.now() + 1000 }),
    ];
    expect(await selectAfterRestores(archives, 'SELECT vin FROM vehicles')).toEqual([VIN]);
  });
});

describe('restoreBackup into a garage with data', () => {
  it('lists nothing when everything is present', async () => {
    expect(await restoreArchive(phoneA, archive)).toMatchObject({
      added: [],
      updated: [],
      skipped: [],
      missingFileCount: 0,
    });
  });

  it("returns none of the backup's settings", async () => {
    expect((await restoreArchive(phoneA, archive)).settings).toEqual({});
  });

  it('keeps the vehicles that the backup lacks', async () => {
    const other = await createTestContext();
    await addCompleteVehicle(other);
    const snapshots = [await takeStorageSnapshot(phoneA), await takeStorageSnapshot(other)];
    await restoreArchive(other, archive);
    expect((await takeStorageSnapshot(other)).rows.sort()).toEqual(
      snapshots.flatMap(({ rows }) => rows).sort(),
    );
  });

  it('returns a deleted report with its media', async () => {
    const expected = await takeStorageSnapshot(phoneA);
    await deleteReport(phoneA, ids.paintReportId);
    await restoreArchive(phoneA, archive);
    expect(await takeStorageSnapshot(phoneA)).toEqual(expected);
  });

  it('returns the missing file of a report that is present', async () => {
    const { fileStorage } = phoneA;
    const expected = await takeStorageSnapshot(phoneA);
    await fileStorage.deleteFile(fileStorage.getDocumentUri(fileStorage.listDocumentPaths()[0]));
    await restoreArchive(phoneA, archive);
    expect(await takeStorageSnapshot(phoneA)).toEqual(expected);
  });
});
