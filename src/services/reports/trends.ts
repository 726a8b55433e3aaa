import { and, asc, count, eq, gte, max } from 'drizzle-orm';

import type { CheckType } from '@/domain/common/check';
import { sortBySequence } from '@/domain/common/sequence';
import { getSeverity, SEVERITIES } from '@/domain/engine/engine';
import { getPeriodStart, type TrendPeriod, type Trends } from '@/domain/reports/trends';
import { getPeriodAt } from '@/domain/tire/tireChanges';

import type { ServiceContext } from '../context';
import { IS_ACTIVE_FINDING, matchCompleteReports } from './reportQueries';
import { engineFindings, paintFindings, reports, tireReadings } from '../database/schema';
import { selectTireChanges } from '../tires/tireChanges';
import { selectTireHistory } from '../tires/tireHistory';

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
    const { measuredAt, position, sequence, minMm } = tireReadings;
    const tireRows = await session
      .select({ reportId: reports.id, createdAt: measuredAt, value: minMm, position, sequence })
      .from(reports)
      .innerJoin(tireReadings, eq(tireReadings.reportId, reports.id))
      .where(matchPeriod('tire'))
      .orderBy(asc(sequence));
    const tireHistory = await selectTireHistory(session, request.vehicleId);
    const tire = tireRows.map(({ position, sequence, ...point }) => ({
      ...point,
      tireId: getPeriodAt(tireHistory.periods, position, sequence).tireId,
    }));
    const [firstSequence, lastSequence] = [0, -1].map((index) => tireRows.at(index)?.sequence ?? 0);
    const tireChanges = sortBySequence(await selectTireChanges(session, request.vehicleId)).filter(
      (change) => change.sequence > firstSequence && change.sequence <= lastSequence,
    );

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

    return { tire, tireHistory, tireChanges, engine, paint };
  });
}
