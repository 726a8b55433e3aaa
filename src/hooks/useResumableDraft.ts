import { findResumableDraft } from '@/domain/capture/draft';
import type { CheckType } from '@/domain/common/check';
import { getResumeParams, type CaptureParams } from '@/navigation/routes/capture';

import { useAppSelector } from './useStore';

/** Returns the params that open a vehicle's check: on its kept draft of any target, or empty. */
export function useResumableDraft(
  vehicleId: string,
  type: CheckType,
): { params: CaptureParams; hasDraft: boolean } {
  const draft = useAppSelector(({ drafts }) => findResumableDraft(drafts, vehicleId, type));
  return { params: draft ? getResumeParams(draft) : { vehicleId }, hasDraft: draft !== undefined };
}
