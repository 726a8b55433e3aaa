import type { ProcessedRecording } from '@/analysis/engine/recordingProcessor';
import type { GaugeEntry } from '@/domain/capture/draft';
import type { Photo } from '@/domain/capture/photo';
import type { PhotoCheckType } from '@/domain/common/check';
import { CodedError } from '@/domain/common/errors';
import type { OdometerReading } from '@/domain/common/units';
import { findRecordingError } from '@/domain/engine/engine';
import type { Report } from '@/domain/reports/report';

import type { ServiceContext } from '../context';
import { MODEL_VERSIONS } from './modelVersions';
import type { Session } from '../database/openDatabase';
import { media, reports } from '../database/schema';
import { raiseVehicleOdometer } from '../garage/vehicles';
import { upsertGaugeReading } from '../reports/tireReadings';
import { deleteMediaFiles, getMediaPath, writeFile } from '../storage/mediaFiles';

export interface PhotoContent {
  type: PhotoCheckType;
  photos: readonly Photo[];
  gaugeEntries: readonly GaugeEntry[];
}

export type CaptureContent = { type: 'engine'; recording: ProcessedRecording } | PhotoContent;

export interface Capture {
  vehicleId: string;
  inspectionId: string | null;
  createdAt: number;
  reading: OdometerReading;
  content: CaptureContent;
}

async function insertReport(session: Session, id: string, capture: Capture) {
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
  await raiseVehicleOdometer(session, capture.vehicleId, reading);
  return report;
}

export async function insertPhotoContent(
  session: Session,
  report: Pick<Report, 'id' | 'vehicleId' | 'createdAt'>,
  { photos, gaugeEntries }: PhotoContent,
): Promise<void> {
  for (const photo of photos) {
    await session.insert(media).values({ ...photo, reportId: report.id, kind: 'photo' });
  }
  for (const entry of gaugeEntries) await upsertGaugeReading(session, report, entry);
}

async function saveRecording(
  { database, fileStorage, generateId }: ServiceContext,
  reportId: string,
  capture: Capture,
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
      await session
        .insert(media)
        .values({ ...file, reportId, kind: 'audio', capturedAt: capture.createdAt });
    });
  } catch (error) {
    await deleteMediaFiles(fileStorage, [file]);
    throw error;
  }
}

/** Stores the media and a report in the `analysing` state. Resolves to the report's id. */
export async function saveCapture(context: ServiceContext, capture: Capture): Promise<string> {
  const reportId = context.generateId();
  const { content } = capture;
  if (content.type === 'engine') {
    await saveRecording(context, reportId, capture, content.recording);
  } else {
    await context.database.write(async (session) =>
      insertPhotoContent(session, await insertReport(session, reportId, capture), content),
    );
  }
  return reportId;
}
