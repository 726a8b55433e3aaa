import type { AudioChunk } from '@/analysis/engine/audioChunk';
import { SAMPLE_RATE_HZ } from '@/analysis/engine/audioFormat';
import type { GaugeEntry } from '@/domain/capture/draft';
import type { VehicleOverview } from '@/domain/condition/vehicleOverview';
import {
  ENGINE_ISSUES,
  getSeverity,
  type EngineFinding,
  type EngineIssue,
} from '@/domain/engine/engine';
import type { Vehicle, VehicleDetails } from '@/domain/garage/vehicle';
import type { Inspection } from '@/domain/inspection/inspection';
import { BODY_ZONES, type BodyZone, type PaintFinding } from '@/domain/paint/paint';
import { getReportOverall, type Report, type ReportPhoto } from '@/domain/reports/report';
import { createSettingsSchema, type Settings } from '@/domain/settings/settings';
import {
  createTreadProfile,
  DEFAULT_ALERT_THRESHOLD_MM,
  getTireSafety,
  type TirePosition,
  type TireReading,
} from '@/domain/tire/tire';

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
  return { ...createVehicleDetails(), id: 'vehicle-1', ...timestamps, ...overrides };
}

/** `overall` follows the findings and readings. */
export function createReport(overrides: Partial<Omit<Report, 'overall'>> = {}): Report {
  const report: Omit<Report, 'overall'> = {
    id: 'report-1',
    vehicleId: 'vehicle-1',
    inspectionId: null,
    type: 'engine',
    createdAt: TIMESTAMP,
    odometer: null,
    odoUnit: 'km',
    status: 'complete',
    modelVersion: 'test',
    durationMs: 100,
    note: null,
    errorCode: null,
    photos: [],
    engineFindings: [],
    paintFindings: [],
    tireReadings: [],
    ...overrides,
  };
  return { ...report, overall: getReportOverall(report) };
}

export function createEngineFindings(
  probabilities: Partial<Record<EngineIssue, number>> = {},
): EngineFinding[] {
  return ENGINE_ISSUES.map((issue) => {
    const probability = probabilities[issue] ?? 0.05;
    return { issue, probability, severity: getSeverity(probability) };
  });
}

export function createPhoto(overrides: Partial<ReportPhoto> = {}): ReportPhoto {
  const id = overrides.id ?? 'photo-1';
  return {
    id,
    localUri: `media/${id}.jpg`,
    capturedAt: TIMESTAMP,
    width: 3000,
    height: 4000,
    zone: null,
    tirePosition: null,
    innerSide: null,
    guideFrame: null,
    errorCode: null,
    agingScore: null,
    ...overrides,
  };
}

/** Returns a paint report without findings, with one analyzed photo of each of `zones`. */
export function createCleanPaintReport(zones: readonly BodyZone[] = BODY_ZONES): Report {
  const photos = zones.map((zone) => createPhoto({ id: zone, zone, agingScore: 0 }));
  return createReport({ type: 'paint', photos });
}

export function createPaintFinding(overrides: Partial<PaintFinding> = {}): PaintFinding {
  return {
    id: 'finding-1',
    mediaId: 'photo-1',
    kind: 'dent',
    box: { x: 0.2, y: 0.3, w: 0.4, h: 0.2 },
    confidence: 0.9,
    depthClass: null,
    agingScore: null,
    origin: 'model',
    dismissedAt: null,
    ...overrides,
  };
}

export function createGaugeEntry(position: TirePosition, depthMm: number): GaugeEntry {
  return { position, innerMm: depthMm, centerMm: depthMm, outerMm: depthMm };
}

/** Zones default to `minMm`. `safety` follows the default alert threshold. */
export function createTireReading(overrides: Partial<TireReading> = {}): TireReading {
  const { minMm = 6, innerMm = minMm, centerMm = minMm, outerMm = minMm } = overrides;
  const profile = createTreadProfile({ innerMm, centerMm, outerMm });
  return {
    ...profile,
    reportId: 'report-1',
    measuredAt: TIMESTAMP,
    position: 'FL',
    safety: getTireSafety({ minMm: profile.minMm, alertThresholdMm: DEFAULT_ALERT_THRESHOLD_MM }),
    isGaugeCheckNeeded: false,
    measurementMethod: 'gauge',
    mediaId: null,
    lowerBoundMm: null,
    upperBoundMm: null,
    ...overrides,
  };
}

export function createOverview(overrides: Partial<VehicleOverview> = {}): VehicleOverview {
  const results = { engineReport: null, paintReport: null, tireReadings: [] };
  return { vehicle: createVehicle(), ...results, ...overrides };
}

export function createInspection(overrides: Partial<Inspection> = {}): Inspection {
  return {
    id: 'inspection-1',
    vehicleId: 'vehicle-1',
    createdAt: TIMESTAMP,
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
