import type { ProcessedRecording } from '@/analysis/engine/recordingProcessor';
import type { Photo } from '@/domain/capture/photo';
import type { PhotoCheckType } from '@/domain/common/check';
import { CodedError } from '@/domain/common/errors';
import { findLatest } from '@/domain/common/sequence';
import type { OdometerReading } from '@/domain/common/units';
import { findRecordingError } from '@/domain/engine/engine';
import type { Report } from '@/domain/reports/report';
import type { ManualMeasurement } from '@/domain/tire/tireReading';

import type { ServiceContext } from '../context';
import { MODEL_VERSIONS } from './modelVersions';
import type { Session } from '../database/openDatabase';
import { media, reports } from '../database/schema';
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
  inspectionId: string | null;
  reading: OdometerReading;
  content: CaptureContent;
}

type DatedCapture = Capture & Pick<Report, 'createdAt' | 'sequence'>;

/** A report of photos has the date of its latest item, however long its draft has waited. */
function addCaptureTime({ sequenceClock }: ServiceContext, capture: Capture): DatedCapture {
  const { content } = capture;
  const itemTimes =
    content.type === 'engine'
      ? []
      : [
          ...content.photos.map(({ capturedAt, sequence }) => ({
            measuredAt: capturedAt,
            sequence,
          })),
          ...content.measurements,
        ];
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
  { database, fileStorage, generateId }: ServiceContext,
  reportId: string,
  capture: DatedCapture,
  recording: ProcessedRecording,
): Promise<void> {
  const { durationS, rmsDbfs, clippingRatio, wav } = recording;
  const errorCode = findRecordingError(recording);
  if (errorCode) throw new CodedError(errorCode, `recording has ${durationS} s at ${rmsDbfs} dBFS`);

  const id = generateId();
  const file = { id, localUri: getMediaPath(`${id}.wav`), durationS, clippingRatio };
  try {
    await writeFile(fileStorage, fileStorage.getDocumentUri(file.localUri), wav);
    await database.write(async (session) => {
      await insertReport(session, reportId, capture);
      const { vehicleId, createdAt: capturedAt, sequence } = capture;
      await session
        .insert(media)
        .values({ ...file, reportId, vehicleId, kind: 'audio', capturedAt, sequence });
    });
  } catch (error) {
    await deleteMediaFiles(fileStorage, [file]);
    throw error;
  }
}

/** Stores the media and a report in the `analysing` state. Resolves to the report's id. */
export async function saveCapture(context: ServiceContext, capture: Capture): Promise<string> {
  const reportId = context.generateId();
  const datedCapture = addCaptureTime(context, capture);
  const { content } = capture;
  if (content.type === 'engine') {
    await saveRecording(context, reportId, datedCapture, content.recording);
  } else {
    await context.database.write(async (session) =>
      insertPhotoContent(session, await insertReport(session, reportId, datedCapture), content),
    );
  }
  return reportId;
}
