import { eq } from 'drizzle-orm';

import { createEmptyDraft } from '@/domain/capture/draft';
import type { Point } from '@/domain/common/geometry';
import { resolveDefect } from '@/services/condition/resolutions';
import * as schema from '@/services/database/schema';
import { startInspection } from '@/services/inspection/inspections';
import { saveNote } from '@/services/reports/reportEdits';
import { getMediaPath, writeFile } from '@/services/storage/mediaFiles';
import { loadDrafts, saveDrafts } from '@/services/storage/preferences';
import { recordTireChange } from '@/services/tires/tireChanges';

import type { TestContext } from './createTestServices';
import {
  addEngineReport,
  addPaintReport,
  addPhoto,
  addReport,
  addTireReport,
  addVehicle,
} from './seed';

/** Adds a vehicle that has an inspection of three checks, three media files and a worn tire. */
export async function addInspectedVehicle(context: TestContext) {
  const vehicleId = await addVehicle(context, { nickname: '小蓝 "Blue" 🚗' });
  await recordTireChange(context, {
    vehicleId,
    action: { kind: 'rotation', pattern: 'cross' },
    odometer: 80_000,
    odoUnit: 'km',
  });
  const reading = { odometer: 84_200, odoUnit: 'km' as const };
  const inspectionId = await startInspection(context, { vehicleId, reading });
  const options = { ...reading, vehicleId, inspectionId };

  const engineReportId = await addEngineReport(context, {
    ...options,
    probabilities: { belt: 0.9 },
  });
  const paintReportId = await addPaintReport(context, {
    ...options,
    photos: [{ findings: [{ kind: 'dent' }] }],
  });
  const tireReportId = await addTireReport(context, {
    ...options,
    gaugeDepthsMm: { FL: 5 },
    photos: { RR: { leftMm: 2.4 } },
  });
  await saveNote(context, { reportId: engineReportId, note: "Cold start\n冷启动 <b>'; --" });
  return { vehicleId, inspectionId, engineReportId, paintReportId, tireReportId };
}

async function addImageFile({ fileStorage, generateId }: TestContext) {
  const id = generateId();
  const localUri = getMediaPath(`${id}.jpg`);
  await writeFile(fileStorage, fileStorage.getDocumentUri(localUri), Buffer.from(id));
  return { id, localUri, width: 400, height: 300 };
}

async function addCoinReport(context: TestContext, vehicleId: string) {
  const { measuredAt, sequence } = context.sequenceClock.getMeasurementTime();
  const image = await addImageFile(context);
  const geometry = {
    diameterMm: 24.26,
    rim: { center: { x: 200, y: 150 }, radiusX: 90, radiusY: 88, rotationRad: 0.1 },
    edge: [
      { x: 100, y: 200 },
      { x: 300, y: 202 },
    ] as [Point, Point],
  };
  return addReport(
    context,
    { vehicleId },
    {
      type: 'tire',
      photos: [
        {
          ...image,
          type: 'coin',
          tirePosition: 'FR',
          capturedAt: measuredAt,
          sequence,
          guideFrame: null,
          qualityIssue: null,
          contentHash: null,
        },
      ],
      measurements: [
        {
          measurementMethod: 'coin',
          position: 'FR',
          measuredAt,
          sequence,
          minMm: 5.2,
          profile: null,
          coinMarks: [{ mediaId: image.id, zone: null, geometry }],
        },
      ],
    },
  );
}

/** Extends `addInspectedVehicle` with rows in every table, and a file for every column of files. */
export async function addCompleteVehicle(context: TestContext) {
  const { database, generateId, sequenceClock } = context;
  const ids = await addInspectedVehicle(context);
  const { vehicleId, inspectionId } = ids;
  const coinReportId = await addCoinReport(context, vehicleId);
  await resolveDefect(context, {
    vehicleId,
    subject: { type: 'engine', issue: 'belt' },
    outcome: 'repaired',
    note: 'New belt',
  });

  const coverPhoto = await addImageFile(context);
  const photo = await addImageFile(context);
  const { measuredAt: answeredAt, sequence } = sequenceClock.getMeasurementTime();
  const setId = `${vehicleId}-original`;
  await database.write(async (session) => {
    await session
      .update(schema.vehicles)
      .set({ coverPhoto, askingPrice: 8999.5, currency: 'EUR' })
      .where(eq(schema.vehicles.id, vehicleId));
    await session.insert(schema.checklistAnswers).values({
      id: generateId(),
      inspectionId,
      vehicleId,
      item: 'rust',
      outcome: 'problem',
      note: 'Left sill',
      photo,
      answeredAt,
      sequence,
    });
    await session.insert(schema.defectNotes).values({
      id: generateId(),
      vehicleId,
      subject: { type: 'checklist', item: 'rust' },
      repairQuote: 450,
      sellerAnswer: 'Only on the surface',
    });
    await session
      .insert(schema.tireSets)
      .values({ id: setId, vehicleId, name: 'Alloys', season: 'summer', size: '205/55 R16' });
    await session
      .insert(schema.tires)
      .values({ id: `${setId}-FL`, vehicleId, manufactureYear: 2024, manufactureWeek: 12 });
  });
  return { ...ids, coinReportId };
}

/** Stores a paint draft with one photo, and resolves to it. */
export async function addStoredDraft(context: TestContext, vehicleId: string) {
  const draft = {
    ...createEmptyDraft({ vehicleId, type: 'paint', target: { kind: 'newReport' } }),
    photos: [await addPhoto(context, { zone: 'hood' })],
  };
  await saveDrafts(context.keyValueStorage, [
    ...(await loadDrafts(context.keyValueStorage)),
    draft,
  ]);
  return draft;
}
