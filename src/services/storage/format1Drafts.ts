import { max } from 'd3-array';
import { z } from 'zod/v3';

import { numberSchema } from '@/domain/common/numberSchemas';
import { TIRE_POSITIONS } from '@/domain/tire/tire';
import { createGaugeMeasurement } from '@/domain/tire/tireReading';

import { draftSchema } from './storageSchemas';

/** Describes only what the migration changes. `draftSchema` validates the result. */
const format1Shape = z
  .object({
    type: z.string(),
    photos: z.array(z.object({ capturedAt: numberSchema }).passthrough()),
    gaugeEntries: z.array(
      z.object({
        position: z.enum(TIRE_POSITIONS),
        innerMm: numberSchema,
        centerMm: numberSchema,
        outerMm: numberSchema,
      }),
    ),
    pendingImport: z.object({}).passthrough().nullable(),
  })
  .passthrough();

function migrateDraft(draft: z.infer<typeof format1Shape>): unknown {
  const subjectAdditions = { type: draft.type, panel: null };
  // Format 1 did not date a gauge value.
  const measuredAt = max(draft.photos, (photo) => photo.capturedAt) ?? Date.now();
  return {
    ...draft,
    target: { kind: 'newReport' },
    odometerText: '',
    photos: draft.photos.map((photo) => ({
      ...photo,
      ...subjectAdditions,
      sequence: photo.capturedAt,
      qualityIssue: null,
      contentHash: null,
    })),
    measurements: draft.gaugeEntries.map((entry) =>
      createGaugeMeasurement(entry.position, entry, { measuredAt, sequence: measuredAt }),
    ),
    pendingImport: draft.pendingImport && { ...draft.pendingImport, ...subjectAdditions },
  };
}

/** Parses a draft of format 1 into the current format. */
export const format1DraftSchema = format1Shape.transform(migrateDraft).pipe(draftSchema);
