import { z } from 'zod/v3';

import type { Draft } from '@/domain/capture/draft';
import { PHOTO_QUALITY_ISSUES } from '@/domain/capture/photo';
import { CHECK_TYPES } from '@/domain/common/check';
import { integerSchema, numberSchema } from '@/domain/common/numberSchemas';
import { TIRE_DEFECT_CAUSES, type DefectSubject } from '@/domain/condition/defect';
import { ENGINE_ISSUES } from '@/domain/engine/engine';
import { CHECKLIST_ITEMS } from '@/domain/inspection/checklist';
import { BODY_PANELS, BODY_ZONES } from '@/domain/paint/bodyAreas';
import { DAMAGE_KINDS } from '@/domain/paint/paint';
import { PHOTO_SIDES, TIRE_POSITIONS, TREAD_ZONES, UNIFORMITIES } from '@/domain/tire/tire';
import { ROTATION_PATTERNS, type TireChangeAction } from '@/domain/tire/tireChanges';
import type { CoinMark, ManualMeasurement, PhotoMeasurement } from '@/domain/tire/tireReading';

/** The largest value that `Date` accepts. */
const MAX_TIMESTAMP = 8.64e15;

export const timestampSchema = integerSchema.min(0).max(MAX_TIMESTAMP);
export const boxSchema = z.object({
  x: numberSchema,
  y: numberSchema,
  w: numberSchema,
  h: numberSchema,
});
export const storedImageSchema = z.object({
  id: z.string(),
  localUri: z.string(),
  width: integerSchema.positive(),
  height: integerSchema.positive(),
});

const pointSchema = z.object({ x: numberSchema, y: numberSchema });
const positionSchema = z.enum(TIRE_POSITIONS);
const qualityIssueSchema = z.enum(PHOTO_QUALITY_ISSUES).nullable();
const areaShape = { zone: z.enum(BODY_ZONES), panel: z.enum(BODY_PANELS).nullable() };

export const defectSubjectSchema: z.ZodType<DefectSubject> = z.discriminatedUnion('type', [
  z.object({ type: z.literal('engine'), issue: z.enum(ENGINE_ISSUES) }),
  z.object({ type: z.literal('paint'), ...areaShape, kind: z.enum(DAMAGE_KINDS) }),
  z.object({ type: z.literal('tire'), tireId: z.string(), cause: z.enum(TIRE_DEFECT_CAUSES) }),
  z.object({ type: z.literal('checklist'), item: z.enum(CHECKLIST_ITEMS) }),
]);

export const tireChangeActionSchema: z.ZodType<TireChangeAction> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('rotation'), pattern: z.enum(ROTATION_PATTERNS) }),
  z.object({ kind: z.literal('replacement'), positions: z.array(positionSchema) }),
  z.object({ kind: z.literal('swap'), setId: z.string() }),
]);

const profileSchema = z.object({
  innerMm: numberSchema,
  centerMm: numberSchema,
  outerMm: numberSchema,
  minMm: numberSchema,
  uniformity: z.enum(UNIFORMITIES),
});

const depthShape = {
  position: positionSchema,
  measuredAt: timestampSchema,
  sequence: numberSchema,
  minMm: numberSchema.min(0),
  profile: profileSchema.nullable(),
};

export const coinMarksSchema: z.ZodType<CoinMark[]> = z.array(
  z.object({
    mediaId: z.string(),
    zone: z.enum(TREAD_ZONES).nullable(),
    geometry: z.object({
      diameterMm: numberSchema.positive(),
      rim: z.object({
        center: pointSchema,
        radiusX: numberSchema,
        radiusY: numberSchema,
        rotationRad: numberSchema,
      }),
      edge: z.tuple([pointSchema, pointSchema]),
    }),
  }),
);

export const photoMeasurementSchema: z.ZodType<PhotoMeasurement> = z.object({
  ...depthShape,
  measurementMethod: z.literal('photo'),
  profile: profileSchema,
  mediaId: z.string(),
  lowerBoundMm: numberSchema,
  upperBoundMm: numberSchema,
  qualityIssue: qualityIssueSchema,
});

const manualMeasurementSchema: z.ZodType<ManualMeasurement> = z.discriminatedUnion(
  'measurementMethod',
  [
    z.object({ ...depthShape, measurementMethod: z.literal('gauge') }),
    z.object({ ...depthShape, measurementMethod: z.literal('coin'), coinMarks: coinMarksSchema }),
  ],
);

const subjectSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('paint'), ...areaShape }),
  z.object({
    type: z.literal('tire'),
    tirePosition: positionSchema,
    innerSide: z.enum(PHOTO_SIDES),
  }),
  z.object({ type: z.literal('coin'), tirePosition: positionSchema }),
]);

const photoSchema = storedImageSchema
  .extend({
    capturedAt: timestampSchema,
    sequence: numberSchema,
    guideFrame: boxSchema.nullable(),
    qualityIssue: qualityIssueSchema,
    contentHash: z.string().nullable(),
  })
  .and(subjectSchema);

export const draftSchema: z.ZodType<Draft> = z.object({
  vehicleId: z.string(),
  type: z.enum(CHECK_TYPES).exclude(['engine']),
  target: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('newReport') }),
    z.object({ kind: z.literal('inspectionStep'), inspectionId: z.string() }),
    z.object({ kind: z.literal('retake'), reportId: z.string() }),
  ]),
  photos: z.array(photoSchema),
  measurements: z.array(manualMeasurementSchema),
  odometerText: z.string(),
  pendingImport: subjectSchema.nullable(),
});
