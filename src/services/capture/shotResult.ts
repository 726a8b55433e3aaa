import type { PaintSubject, Photo } from '@/domain/capture/photo';
import type { ShotResult } from '@/domain/capture/walkAround';
import { getErrorCode, requiresNewCapture } from '@/domain/common/errors';

import type { ServiceContext } from '../context';

/** Resolves once the background analysis of `photo` has ended. The analyzer logs its own errors. */
export async function getShotResult(
  { analyzers }: ServiceContext,
  photo: Photo<PaintSubject>,
): Promise<ShotResult> {
  try {
    const { findings, suggestions } = await analyzers.analyzePaint(photo);
    return { state: 'analyzed', findings, suggestions };
  } catch (error) {
    const errorCode = getErrorCode(error);
    return requiresNewCapture(errorCode) ? { state: 'rejected', errorCode } : { state: 'failed' };
  }
}
