import { and, eq, sql } from 'drizzle-orm';

import type { CheckType } from '@/domain/common/check';
import type { Report } from '@/domain/reports/report';

import { selectAssessedReports } from '../condition/assessedReports';
import type { ServiceContext } from '../context';
import { reports } from '../database/schema';

export interface ReportFilter {
  vehicleId?: string;
  type?: CheckType;
}

export type ReportCursor = Pick<Report, 'sequence' | 'id'>;

export interface ReportPageRequest extends ReportFilter {
  pageSize: number;
  /** The last report of the previous page. */
  cursor?: ReportCursor | null;
}

/** Returns one page of reports, newest first. */
export function listReports(context: ServiceContext, request: ReportPageRequest) {
  const { vehicleId, type, cursor, pageSize } = request;
  const condition = and(
    vehicleId ? eq(reports.vehicleId, vehicleId) : undefined,
    type ? eq(reports.type, type) : undefined,
    cursor
      ? sql`(${reports.sequence}, ${reports.id}) < (${cursor.sequence}, ${cursor.id})`
      : undefined,
  );
  return context.database.read((session) =>
    selectAssessedReports(session, context.settings, condition, pageSize),
  );
}
