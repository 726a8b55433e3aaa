import type { ErrorCode } from '@/domain/errors';

import type { Session } from '../database/openDatabase';

/** An analysis that has finished and is not yet in the database. */
export interface PendingResult {
  /** Null when there is something to report. */
  errorCode: ErrorCode | null;
  storeResult: (session: Session) => Promise<void>;
}
