import { and, asc, count, eq, gte, max } from 'drizzle-orm';

import type { CheckType } from '@/domain/common/check';
import { getSeverity, SEVERITIES } from '@/domain/engine/engine';
import { getPeriodStart, type TrendPeriod, type Trends } from '@/domain/reports/trends';

import type { ServiceContext } from '../context';
import { IS_ACTIVE_FINDING, matchCompleteReports } from './reportQueries';
import { engineFindings, paintFindings, reports, tireReadings } from '../database/schema';

export interface TrendsRequest {
  vehicleId: string;
  period: TrendPeriod;
}

export function getTrends({ database }: ServiceContext, request: TrendsRequest): Promise<Trends> {
  const pointColumns = { reportId: reports.id, createdAt: reports.createdAt };
  const matchPeriod = (type: CheckType) =>
    and(
      matchCompleteReports(request.vehicleId, type),
      gte(reports.createdAt, getPeriodStart(request.period, Date.now())),
    );

  return database.read(async (session) => {
    const tire = await session
      .select({ ...pointColumns, position: tireReadings.position, value: tireReadings.minMm })
      .from(reports)
      .innerJoin(tireReadings, eq(tireReadings.reportId, reports.id))
      .where(matchPeriod('tire'))
      .orderBy(asc(reports.sequence));

    const paint = await session
      .select({ ...pointColumns, value: count(paintFindings.id) })
      .from(reports)
      .leftJoin(paintFindings, and(eq(paintFindings.reportId, reports.id), IS_ACTIVE_FINDING))
      .where(matchPeriod('paint'))
      .groupBy(reports.sequence, reports.id)
      .orderBy(asc(reports.sequence));

    const engineRows = await session
      .select({ ...pointColumns, probability: max(engineFindings.probability).mapWith(Number) })
      .from(reports)
      .innerJoin(engineFindings, eq(engineFindings.reportId, reports.id))
      .where(matchPeriod('engine'))
      .groupBy(reports.sequence, reports.id)
      .orderBy(asc(reports.sequence));
    const engine = engineRows.map(({ probability, ...point }) => ({
      ...point,
      value: SEVERITIES.indexOf(getSeverity(probability)),
    }));

    return { tire, engine, paint };
  });
}
