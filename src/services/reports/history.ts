import { sort } from 'd3-array';
import { and, desc, eq, sql } from 'drizzle-orm';

import type { CheckType } from '@/domain/common/check';
import type { InspectionDetail } from '@/domain/inspection/inspection';
import type { AssessedReport, Report } from '@/domain/reports/report';

import { selectAssessedReports } from '../condition/assessedReports';
import type { ServiceContext } from '../context';
import { inspections, reports } from '../database/schema';
import { getInspectionDetail } from '../inspection/inspections';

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

function matchPage(
  table: typeof reports | typeof inspections,
  { vehicleId, cursor }: Pick<ReportPageRequest, 'vehicleId' | 'cursor'>,
) {
  return and(
    vehicleId ? eq(table.vehicleId, vehicleId) : undefined,
    cursor ? sql`(${table.sequence}, ${table.id}) < (${cursor.sequence}, ${cursor.id})` : undefined,
  );
}

/** Returns one page of reports, newest first. */
export function listReports(context: ServiceContext, request: ReportPageRequest) {
  const { type, pageSize } = request;
  const condition = and(matchPage(reports, request), type ? eq(reports.type, type) : undefined);
  return context.database.read((session) =>
    selectAssessedReports(session, context.settings, condition, pageSize),
  );
}

export interface HistoryFilter {
  vehicleId?: string;
  type?: CheckType | 'inspection';
}

export type HistoryEntry = Pick<Report, 'id' | 'sequence' | 'vehicleId' | 'createdAt'> &
  ({ kind: 'report'; report: AssessedReport } | { kind: 'inspection'; detail: InspectionDetail });

type HistoryPageRequest = HistoryFilter & Omit<ReportPageRequest, 'type'>;

function listInspectionRows({ database }: ServiceContext, request: HistoryPageRequest) {
  return database.read((session) =>
    session
      .select()
      .from(inspections)
      .where(matchPage(inspections, request))
      .orderBy(desc(inspections.sequence), desc(inspections.id))
      .limit(request.pageSize),
  );
}

/** Returns one page of reports and inspections, newest first. */
export async function listHistory(
  context: ServiceContext,
  request: HistoryPageRequest,
): Promise<HistoryEntry[]> {
  const { type, pageSize } = request;
  const rows = [
    ...(type === 'inspection' ? [] : await listReports(context, { ...request, type })),
    ...(!type || type === 'inspection' ? await listInspectionRows(context, request) : []),
  ];
  const pageRows = sort(
    rows,
    (row) => row.sequence,
    (row) => row.id,
  )
    .reverse()
    .slice(0, pageSize);

  const entries: HistoryEntry[] = [];
  for (const row of pageRows) {
    const { id, sequence, vehicleId, createdAt } = row;
    const header = { id, sequence, vehicleId, createdAt };
    if ('type' in row) {
      entries.push({ ...header, kind: 'report', report: row });
    } else {
      const detail = await getInspectionDetail(context, id);
      if (detail) entries.push({ ...header, kind: 'inspection', detail });
    }
  }
  return entries;
}
