import type { CheckType } from '@/domain/common/check';

export type RecordKind =
  | 'vehicle'
  | `${CheckType}Report`
  | 'inspection'
  | 'checklistAnswer'
  | 'tireChange'
  | 'tireSet'
  | 'tire'
  | 'defectResolution'
  | 'defectNote'
  | 'draft';

export type SkipReason =
  'localVersionKept' | 'duplicateChange' | 'localDraftKept' | 'draftSubmitted';

/** Identifies a record to the user. */
export interface RecordLabel {
  kind: RecordKind;
  vehicleId: string;
  /** Null for a record without a date of its own. */
  recordedAt: number | null;
}

/**
 * What a restore did with the records that differed. A record whose result has parts of both
 * versions is in `updated` and in `skipped`.
 */
export interface MergeLog {
  added: RecordLabel[];
  updated: RecordLabel[];
  skipped: (RecordLabel & { reason: SkipReason })[];
}
