import {
  createRecordingProcessor,
  type ProcessedRecording,
} from '@/analysis/engine/recordingProcessor';
import { DEFAULT_INNER_SIDES, type Photo, type PhotoSubject } from '@/domain/capture/photo';
import type { DistanceUnit } from '@/domain/common/units';
import type { VehicleDetails } from '@/domain/garage/vehicle';
import type { BodyZone } from '@/domain/paint/paint';
import { TIRE_POSITIONS, type TirePosition } from '@/domain/tire/tire';
import { analyzeReport } from '@/services/capture/analyzeReport';
import { importPhoto } from '@/services/capture/importPhoto';
import { saveCapture, type Capture, type CaptureContent } from '@/services/capture/saveCapture';
import { saveVehicle } from '@/services/garage/vehicles';

import { createAudioChunk, createGaugeEntry, createVehicleDetails } from './builders';
import type { TestContext } from './createTestServices';
import { createPhotoFile } from './fakes/imageDecoder';
import { createEngineOutput } from './modelOutputs/engine';
import { createPaintOutput } from './modelOutputs/paint';
import { createTireOutput } from './modelOutputs/tire';

type EngineResult = Parameters<typeof createEngineOutput>[0];
type PaintResult = Parameters<typeof createPaintOutput>[0];
type TireResult = Parameters<typeof createTireOutput>[0];

interface ReportOptions {
  vehicleId: string;
  inspectionId?: string | null;
  /** Defaults to the current time, and increases with every report. */
  createdAt?: number;
  odometer?: number | null;
  odoUnit?: DistanceUnit;
}

let latestCreatedAt = 0;
let defaultRecording: ProcessedRecording | undefined;

export function createRecording(options?: Parameters<typeof createAudioChunk>[0]) {
  const processor = createRecordingProcessor();
  processor.push(createAudioChunk(options));
  return processor.finish();
}

/** Returns a valid recording, which is processed once for each test file. */
export function getDefaultRecording(): ProcessedRecording {
  return (defaultRecording ??= createRecording());
}

export function createCapture(options: ReportOptions, content: CaptureContent): Capture {
  latestCreatedAt = Math.max(Date.now(), latestCreatedAt + 1);
  const { vehicleId, inspectionId = null, createdAt = latestCreatedAt } = options;
  const { odometer = null, odoUnit = 'km' } = options;
  return { vehicleId, inspectionId, createdAt, reading: { odometer, odoUnit }, content };
}

/** Resolves to the vehicle's id. */
export function addVehicle(context: TestContext, details: Partial<VehicleDetails> = {}) {
  return saveVehicle(context, { details: createVehicleDetails(details) });
}

/** Imports a paint photo, or a tire photo, and waits for its background analysis. */
export async function addPhoto(
  context: TestContext,
  { zone = null, tirePosition = null, innerSide }: Partial<PhotoSubject>,
): Promise<Photo> {
  const type = tirePosition ? 'tire' : 'paint';
  const defaultInnerSide = tirePosition && DEFAULT_INNER_SIDES[tirePosition];
  const { photo } = await importPhoto(context, {
    type,
    sourceUri: createPhotoFile(context.fileStorage),
    subject: { zone, tirePosition, innerSide: innerSide ?? defaultInnerSide },
    guide: null,
  });
  await Promise.allSettled([context.analyzers[type](photo)]);
  return photo;
}

/** Saves and analyzes `content` through the real pipeline. Resolves to the report's id. */
export async function addReport(
  context: TestContext,
  options: ReportOptions,
  content: CaptureContent,
): Promise<string> {
  const reportId = await saveCapture(context, createCapture(options, content));
  const recording = content.type === 'engine' ? content.recording : undefined;
  await analyzeReport(context, { reportId, recording });
  return reportId;
}

export function addEngineReport(
  context: TestContext,
  { probabilities, ...options }: ReportOptions & { probabilities?: EngineResult },
): Promise<string> {
  context.modelRuntime.setOutputs('engine', createEngineOutput(probabilities));
  return addReport(context, options, { type: 'engine', recording: getDefaultRecording() });
}

export async function addPaintReport(
  context: TestContext,
  options: ReportOptions & { photos?: (PaintResult & { zone?: BodyZone })[] },
): Promise<string> {
  const photos = [];
  for (const { zone = 'front', ...result } of options.photos ?? [{}]) {
    context.modelRuntime.setOutputs('paint', createPaintOutput(result));
    photos.push(await addPhoto(context, { zone }));
  }
  return addReport(context, options, { type: 'paint', photos, gaugeEntries: [] });
}

export async function addTireReport(
  context: TestContext,
  options: ReportOptions & {
    gaugeDepthsMm?: Partial<Record<TirePosition, number>>;
    photos?: Partial<Record<TirePosition, TireResult>>;
  },
): Promise<string> {
  const photos = [];
  const gaugeEntries = [];
  for (const position of TIRE_POSITIONS) {
    const depthMm = options.gaugeDepthsMm?.[position];
    if (depthMm !== undefined) gaugeEntries.push(createGaugeEntry(position, depthMm));
    if (options.photos?.[position]) {
      context.modelRuntime.setOutputs('tire', createTireOutput(options.photos[position]));
      photos.push(await addPhoto(context, { tirePosition: position }));
    }
  }
  return addReport(context, options, { type: 'tire', photos, gaugeEntries });
}
