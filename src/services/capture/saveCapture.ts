import { eq } from 'drizzle-orm';

import type { ProcessedRecording } from '@/analysis/engine/recordingProcessor';
import { getItemTime, type CaptureItem } from '@/domain/capture/draft';
import type { Photo } from '@/domain/capture/photo';
import type { PhotoCheckType } from '@/domain/common/check';
import { CodedError } from '@/domain/common/errors';
import { findLatest } from '@/domain/common/sequence';
import type { OdometerReading } from '@/domain/common/units';
import { findRecordingError } from '@/domain/engine/engine';
import { isInspectionExpired } from '@/domain/inspection/inspection';
import type { Report } from '@/domain/reports/report';
import type { ManualMeasurement } from '@/domain/tire/tireReading';

import type { ServiceContext } from '../context';
import { MODEL_VERSIONS } from './modelVersions';
import type { Session } from '../database/openDatabase';
import { inspections, media, reports } from '../database/schema';
import { upsertManualMeasurement } from '../reports/tireReadings';
import { deleteMediaFiles, getMediaPath, writeFile } from '../storage/mediaFiles';

export interface PhotoContent {
  type: PhotoCheckType;
  photos: readonly Photo[];
  measurements: readonly ManualMeasurement[];
}

export type CaptureContent = { type: 'engine'; recording: ProcessedRecording } | PhotoContent;

export interface Capture {
  vehicleId: string;
  /** Ignored when the inspection no longer exists or has expired. */
  inspectionId: string | null;
  /** Ignored for a step of an inspection, whose own reading applies. */
  reading: OdometerReading;
  content: CaptureContent;
}

export function listItems({ photos, measurements }: PhotoContent): CaptureItem[] {
  return [...photos, ...measurements];
}

type DatedCapture = Capture & Pick<Report, 'createdAt' | 'sequence'>;

/** A report of photos has the date of its latest item, however long its draft has waited. */
function addCaptureTime({ sequenceClock }: ServiceContext, capture: Capture): DatedCapture {
  const { content } = capture;
  const itemTimes = content.type === 'engine' ? [] : listItems(content).map(getItemTime);
  const { measuredAt, sequence } = findLatest(itemTimes) ?? sequenceClock.getMeasurementTime();
  return { ...capture, createdAt: measuredAt, sequence };
}

async function insertReport(session: Session, id: string, capture: DatedCapture) {
  const { reading, content, ...columns } = capture;
  const report = {
    ...columns,
    odometer: reading.odometer,
    odoUnit: reading.odoUnit,
    id,
    type: content.type,
    status: 'analysing' as const,
    modelVersion: MODEL_VERSIONS[content.type],
    durationMs: 0,
  };
  await session.insert(reports).values(report);
  return report;
}

/** The inspection can have been corrected or canceled, or have expired, since the capture began. */
async function applyInspection(
  context: ServiceContext,
  session: Session,
  capture: Capture,
): Promise<Capture> {
  if (capture.inspectionId === null) return capture;
  const inspection = await session
    .select()
    .from(inspections)
    .where(eq(inspections.id, capture.inspectionId))
    .get();
  if (!inspection) return { ...capture, inspectionId: null };

  const { createdAt } = addCaptureTime(context, capture);
  // An imported photo can be older than its inspection, and still belongs to it.
  if (createdAt > inspection.createdAt && isInspectionExpired(inspection, createdAt)) {
    return { ...capture, inspectionId: null };
  }
  return { ...capture, reading: { odometer: inspection.odometer, odoUnit: inspection.odoUnit } };
}

export async function insertPhotoContent(
  session: Session,
  report: Pick<Report, 'id' | 'vehicleId'>,
  { photos, measurements }: PhotoContent,
): Promise<void> {
  for (const photo of photos) {
    const kind = photo.type === 'coin' ? 'coin' : 'photo';
    await session
      .insert(media)
      .values({ ...photo, reportId: report.id, vehicleId: report.vehicleId, kind });
  }
  for (const measurement of measurements) {
    await upsertManualMeasurement(session, report, measurement);
  }
}

async function saveRecording(
  context: ServiceContext,
  capture: Capture,
  recording: ProcessedRecording,
): Promise<string> {
  const { database, fileStorage, generateId } = context;
  const { durationS, rmsDbfs, clippingRatio, wav } = recording;
  const errorCode = findRecordingError(recording);
  if (errorCode) throw new CodedError(errorCode, `recording has ${durationS} s at ${rmsDbfs} dBFS`);

  const reportId = generateId();
  const id = generateId();
  const file = { id, localUri: getMediaPath(`${id}.wav`), durationS, clippingRatio };
  try {
    await writeFile(fileStorage, fileStorage.getDocumentUri(file.localUri), wav);
    await database.write(async (session) => {
      const datedCapture = addCaptureTime(
        context,
        await applyInspection(context, session, capture),
      );
      await insertReport(session, reportId, datedCapture);
      const { vehicleId, createdAt: capturedAt, sequence } = datedCapture;
      await session
        .insert(media)
        .values({ ...file, reportId, vehicleId, kind: 'audio', capturedAt, sequence });
    });
    return reportId;
  } catch (error) {
    await deleteMediaFiles(fileStorage, [file]);
    throw error;
  }
}

/** Inserts a report in the `analysing` state with exactly the values of `capture`. */
export async function insertPhotoReport(
  context: ServiceContext,
  session: Session,
  capture: Capture & { content: PhotoContent },
): Promise<string> {
  const reportId = context.generateId();
  const report = await insertReport(session, reportId, addCaptureTime(context, capture));
  await insertPhotoContent(session, report, capture.content);
  return reportId;
}

/** Stores the media and a report in the `analysing` state. Resolves to the report's id. */
export function saveCapture(context: ServiceContext, capture: Capture): Promise<string> {
  const { content } = capture;
  if (content.type === 'engine') return saveRecording(context, capture, content.recording);
  return context.database.write(async (session) =>
    insertPhotoReport(context, session, {
      ...(await applyInspection(context, session, capture)),
      content,
    }),
  );
}
