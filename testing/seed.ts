import {
  createRecordingProcessor,
  type ProcessedRecording,
} from '@/analysis/engine/recordingProcessor';
import {
  DEFAULT_INNER_SIDES,
  type Photo,
  type PhotoSubject,
  type TireSubject,
} from '@/domain/capture/photo';
import type { DistanceUnit } from '@/domain/common/units';
import type { VehicleDetails } from '@/domain/garage/vehicle';
import type { BodyArea } from '@/domain/paint/bodyAreas';
import { TIRE_POSITIONS, type TirePosition } from '@/domain/tire/tire';
import { analyzeReport } from '@/services/capture/analyzeReport';
import { importPhoto } from '@/services/capture/importPhoto';
import { saveCapture, type Capture, type CaptureContent } from '@/services/capture/saveCapture';
import { createSequenceClock } from '@/services/database/sequenceClock';
import { saveVehicle } from '@/services/garage/vehicles';

import { createAudioChunk, createEvenMeasurement, createVehicleDetails } from './builders';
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
  /** The device clock during the check. By default it is the current time. */
  createdAt?: number;
  odometer?: number | null;
  odoUnit?: DistanceUnit;
}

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
  const { vehicleId, inspectionId = null, odometer = null, odoUnit = 'km' } = options;
  return { vehicleId, inspectionId, reading: { odometer, odoUnit }, content };
}

/** Returns a context whose measurements are dated `createdAt` and ordered by that date. */
function applyCheckDate(context: TestContext, { createdAt }: ReportOptions): TestContext {
  if (createdAt === undefined) return context;
  return { ...context, sequenceClock: createSequenceClock(() => createdAt) };
}

/** Resolves to the vehicle's id. */
export function addVehicle(context: TestContext, details: Partial<VehicleDetails> = {}) {
  return saveVehicle(context, { details: createVehicleDetails(details) });
}

/** Imports a paint photo, or a tire photo, and waits for its background analysis. */
export async function addPhoto(
  context: TestContext,
  options: Partial<BodyArea & Pick<TireSubject, 'tirePosition' | 'innerSide'>>,
): Promise<Photo> {
  const { zone = 'front', panel = null, tirePosition, innerSide } = options;
  const subject: PhotoSubject = tirePosition
    ? { type: 'tire', tirePosition, innerSide: innerSide ?? DEFAULT_INNER_SIDES[tirePosition] }
    : { type: 'paint', zone, panel };
  const sourceUri = createPhotoFile(context.fileStorage);
  const { photo } = await importPhoto(context, { sourceUri, subject, guide: null });
  await Promise.allSettled([context.analyzers.analyzePhoto(photo)]);
  return photo;
}

/** Saves and analyzes `content` through the real pipeline. Resolves to the report's id. */
export async function addReport(
  context: TestContext,
  options: ReportOptions,
  content: CaptureContent,
): Promise<string> {
  const reportId = await saveCapture(
    applyCheckDate(context, options),
    createCapture(options, content),
  );
  const recording = content.type === 'engine' ? content.recording : undefined;
  await analyzeReport(context, { reportId, recording });
  return reportId;
}

export function addEngineReport(
  context: TestContext,
  {
    probabilities,
    isClipped,
    ...options
  }: ReportOptions & { probabilities?: EngineResult; isClipped?: boolean },
): Promise<string> {
  context.modelRuntime.setOutputs('engine', createEngineOutput(probabilities));
  const recording = { ...getDefaultRecording(), ...(isClipped && { clippingRatio: 0.2 }) };
  return addReport(context, options, { type: 'engine', recording });
}

export async function addPaintReport(
  context: TestContext,
  options: ReportOptions & { photos?: (PaintResult & Partial<BodyArea>)[] },
): Promise<string> {
  const datedContext = applyCheckDate(context, options);
  const photos = [];
  for (const { zone, panel, ...result } of options.photos ?? [{}]) {
    context.modelRuntime.setOutputs('paint', createPaintOutput(result));
    photos.push(await addPhoto(datedContext, { zone, panel }));
  }
  return addReport(context, options, { type: 'paint', photos, measurements: [] });
}

export async function addTireReport(
  context: TestContext,
  options: ReportOptions & {
    gaugeDepthsMm?: Partial<Record<TirePosition, number>>;
    photos?: Partial<Record<TirePosition, TireResult>>;
  },
): Promise<string> {
  const photos = [];
  const measurements = [];
  const datedContext = applyCheckDate(context, options);
  for (const position of TIRE_POSITIONS) {
    const depthMm = options.gaugeDepthsMm?.[position];
    if (depthMm !== undefined) {
      measurements.push({
        ...createEvenMeasurement(position, depthMm),
        ...datedContext.sequenceClock.getMeasurementTime(),
      });
    }
    if (options.photos?.[position]) {
      context.modelRuntime.setOutputs('tire', createTireOutput(options.photos[position]));
      photos.push(await addPhoto(datedContext, { tirePosition: position }));
    }
  }
  return addReport(context, options, { type: 'tire', photos, measurements });
}
