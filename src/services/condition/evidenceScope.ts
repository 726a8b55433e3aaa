import type { DefectResolution } from '@/domain/condition/defect';
import type { Settings } from '@/domain/settings/settings';

import type { Session } from '../database/openDatabase';

/** Selects the evidence of one vehicle. */
export interface EvidenceScope {
  session: Session;
  settings: Settings;
  vehicleId: string;
  resolutions: readonly DefectResolution[];
  /** Limits the evidence to what preceded this report. */
  before?: { id: string; sequence: number };
}

export function getSequenceLimit({ before }: EvidenceScope): number {
  return before?.sequence ?? Number.MAX_SAFE_INTEGER;
}
