import type { AudioChunk } from '@/analysis/engine/audioChunk';
import { SAMPLE_RATE_HZ } from '@/analysis/engine/audioFormat';
import {
  ENGINE_ISSUES,
  getSeverity,
  type EngineFinding,
  type EngineIssue,
} from '@/domain/engine/engine';
import type { Vehicle, VehicleDetails } from '@/domain/garage/vehicle';
import type { Inspection } from '@/domain/inspection/inspection';
import { BODY_ZONES, type BodyZone } from '@/domain/paint/bodyAreas';
import { type PaintFinding } from '@/domain/paint/paint';
import type {
  EngineReport,
  PaintPhoto,
  PaintReport,
  TirePhoto,
  TireReport,
} from '@/domain/reports/report';
import { createSettingsSchema, type Settings } from '@/domain/settings/settings';
import {
  createTreadProfile,
  DEFAULT_ALERT_THRESHOLD_MM,
  type TirePosition,
  type TreadDepths,
} from '@/domain/tire/tire';
import {
  assessMeasurement,
  createGaugeMeasurement,
  type ManualMeasurement,
  type TireReading,
} from '@/domain/tire/tireReading';

export const TIMESTAMP = Date.UTC(2026, 5, 15, 12);

/** The disclaimer is accepted. */
export function createSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...createSettingsSchema('en').parse({ disclaimerAcceptedAt: TIMESTAMP }), ...overrides };
}

export function createVehicleDetails(overrides: Partial<VehicleDetails> = {}): VehicleDetails {
  return {
    nickname: 'Blue hatch',
    make: 'Honda',
    model: 'Civic',
    year: 2016,
    vin: null,
    engine: null,
    odometer: null,
    odoUnit: 'km',
    purpose: 'owned',
    powertrain: 'petrol',
    ...overrides,
  };
}

export function createVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  const timestamps = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
  const listing = { coverPhoto: null, askingPrice: null, currency: null };
  const archive = { archivedAt: null, archiveReason: null };
  return {
    ...createVehicleDetails(),
    id: 'vehicle-1',
    odometerAt: null,
    ...timestamps,
    ...listing,
    ...archive,
    ...overrides,
  };
}

const REPORT_HEADER = {
  id: 'report-1',
  vehicleId: 'vehicle-1',
  inspectionId: null,
  createdAt: TIMESTAMP,
  sequence: TIMESTAMP,
  odometer: null,
  odoUnit: 'km',
  status: 'complete',
  modelVersion: 'test',
  durationMs: 100,
  note: null,
  errorCode: null,
} as const;

export function createEngineReport(overrides: Partial<EngineReport> = {}): EngineReport {
  return {
    ...REPORT_HEADER,
    type: 'engine',
    engineFindings: createEngineFindings(),
    clippingRatio: 0,
    ...overrides,
  };
}

export function createPaintReport(overrides: Partial<PaintReport> = {}): PaintReport {
  return {
    ...REPORT_HEADER,
    type: 'paint',
    photos: [createPaintPhoto()],
    paintFindings: [],
    ...overrides,
  };
}

export function createTireReport(overrides: Partial<TireReport> = {}): TireReport {
  return {
    ...REPORT_HEADER,
    type: 'tire',
    photos: [],
    coinPhotos: [],
    tireReadings: [],
    ...overrides,
  };
}

export function createEngineFindings(
  probabilities: Partial<Record<EngineIssue, number>> = {},
): EngineFinding[] {
  return ENGINE_ISSUES.map((issue) => {
    const probability = probabilities[issue] ?? 0.05;
    return { issue, probability, severity: getSeverity(probability) };
  });
}

function createCapturedImage(id = 'photo-1') {
  const file = { id, localUri: `media/${id}.jpg`, width: 3000, height: 4000, contentHash: null };
  return {
    ...file,
    capturedAt: TIMESTAMP,
    sequence: TIMESTAMP,
    guideFrame: null,
    qualityIssue: null,
    errorCode: null,
  };
}

/** Returns an analyzed photo of the front. */
export function createPaintPhoto(overrides: Partial<PaintPhoto> = {}): PaintPhoto {
  return {
    ...createCapturedImage(overrides.id),
    type: 'paint',
    reportId: 'report-1',
    zone: 'front',
    panel: null,
    agingScore: 0,
    ...overrides,
  };
}

export function createTirePhoto(overrides: Partial<TirePhoto> = {}): TirePhoto {
  return {
    ...createCapturedImage(overrides.id),
    type: 'tire',
    tirePosition: 'FL',
    innerSide: 'left',
    ...overrides,
  };
}

/** Returns a paint report without findings, with one analyzed photo of each of `zones`. */
export function createCleanPaintReport(zones: readonly BodyZone[] = BODY_ZONES): PaintReport {
  return createPaintReport({ photos: zones.map((zone) => createPaintPhoto({ id: zone, zone })) });
}

export function createPaintFinding(overrides: Partial<PaintFinding> = {}): PaintFinding {
  return {
    id: 'finding-1',
    reportId: 'report-1',
    mediaId: 'photo-1',
    zone: 'front',
    panel: null,
    sequence: TIMESTAMP,
    kind: 'dent',
    box: { x: 0.2, y: 0.3, w: 0.4, h: 0.2 },
    confidence: 0.9,
    depthClass: null,
    agingScore: null,
    origin: 'model',
    isSuggestion: false,
    confirmedAt: null,
    dismissedAt: null,
    ...overrides,
  };
}

export function createEvenMeasurement(
  position: TirePosition,
  depthMm: number,
  measuredAt = Date.now(),
): ManualMeasurement {
  const depths = { innerMm: depthMm, centerMm: depthMm, outerMm: depthMm };
  return createGaugeMeasurement(position, depths, { measuredAt, sequence: measuredAt });
}

interface ReadingOptions extends Partial<TreadDepths> {
  position?: TirePosition;
  minMm?: number;
  /** Makes it a photo reading. */
  lowerBoundMm?: number;
  reportId?: string;
  measuredAt?: number;
  sequence?: number;
}

/** Zones default to `minMm`. The assessment follows the default alert threshold. */
export function createTireReading(options: ReadingOptions = {}): TireReading {
  const { minMm = 6, innerMm = minMm, centerMm = minMm, outerMm = minMm, lowerBoundMm } = options;
  const {
    position = 'FL',
    reportId = 'report-1',
    measuredAt = TIMESTAMP,
    sequence = measuredAt,
  } = options;
  const profile = createTreadProfile({ innerMm, centerMm, outerMm });
  const depth = {
    id: `${reportId}-${position}`,
    reportId,
    position,
    measuredAt,
    sequence,
    profile,
    minMm: profile.minMm,
  };
  const method =
    lowerBoundMm === undefined
      ? { measurementMethod: 'gauge' as const, photoEstimate: null }
      : {
          measurementMethod: 'photo' as const,
          mediaId: 'photo-1',
          lowerBoundMm,
          upperBoundMm: 2 * minMm - lowerBoundMm,
          qualityIssue: null,
        };
  return assessMeasurement({ ...depth, ...method }, DEFAULT_ALERT_THRESHOLD_MM);
}

export function createInspection(overrides: Partial<Inspection> = {}): Inspection {
  return {
    id: 'inspection-1',
    vehicleId: 'vehicle-1',
    createdAt: TIMESTAMP,
    sequence: TIMESTAMP,
    completedAt: null,
    odometer: null,
    odoUnit: 'km',
    skippedChecks: [],
    ...overrides,
  };
}

/** Returns a 100 Hz square wave. `amplitude` 0 is silent and 1 clips. */
export function createAudioChunk({ durationS = 12, amplitude = 0.1 } = {}): AudioChunk {
  const periodLength = SAMPLE_RATE_HZ / 100;
  const samples = new Float32Array(Math.round(durationS * SAMPLE_RATE_HZ)).map((_, index) =>
    index % periodLength < periodLength / 2 ? amplitude : -amplitude,
  );
  return { samples, sampleRateHz: SAMPLE_RATE_HZ, channelCount: 1 };
}
