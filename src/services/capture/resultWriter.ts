import type { ErrorCode } from '@/domain/common/errors';
import type { Report } from '@/domain/reports/report';

import type { Session } from '../database/openDatabase';

/**
 * Stores a finished analysis in `report`, which the user can have edited since the analysis began.
 * Resolves to the reason that the report has no result, or to null when it has one.
 */
export type ResultWriter = (session: Session, report: Report) => Promise<ErrorCode | null>;
