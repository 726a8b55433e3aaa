import {
  and,
  asc,
  desc,
  eq,
  exists,
  gt,
  gte,
  inArray,
  lt,
  lte,
  ne,
  not,
  type SQL,
} from 'drizzle-orm';

import { getResolvedSequence } from '@/domain/condition/defect';
import { findFault } from '@/domain/condition/engineCondition';
import { ENGINE_ISSUES, MAX_CLIPPING_RATIO, type EngineIssue } from '@/domain/engine/engine';
import type { EngineReport } from '@/domain/reports/report';

import { getSequenceLimit, type EvidenceScope } from './evidenceScope';
import { engineFindings, media, reports } from '../database/schema';
import { matchCompleteReports, selectReports } from '../reports/reportQueries';

/** SQLite reads a negative limit as none. */
const NO_LIMIT = -1;

function createEngineQueries(scope: EvidenceScope) {
  const { session, settings, vehicleId } = scope;
  const isInScope = and(
    matchCompleteReports(vehicleId, 'engine'),
    lt(reports.sequence, getSequenceLimit(scope)),
  );
  return {
    isUndistorted: exists(
      session
        .select({ id: media.id })
        .from(media)
        .where(and(eq(media.reportId, reports.id), lte(media.clippingRatio, MAX_CLIPPING_RATIO))),
    ),
    matchFault: (issue: EngineIssue) =>
      exists(
        session
          .select({ id: engineFindings.id })
          .from(engineFindings)
          .where(
            and(
              eq(engineFindings.reportId, reports.id),
              eq(engineFindings.issue, issue),
              ne(engineFindings.severity, 'none'),
            ),
          ),
      ),
    /** Resolves to the first match in `order`. */
    selectOne: (order: typeof asc, condition: SQL | undefined) =>
      session
        .select({ id: reports.id, sequence: reports.sequence })
        .from(reports)
        .where(and(isInScope, condition))
        .orderBy(order(reports.sequence))
        .limit(1)
        .get(),
    selectAll: async (condition: SQL) =>
      (await selectReports(session, settings, and(isInScope, condition), NO_LIMIT)).filter(
        (report) => report.type === 'engine',
      ),
  };
}

/** Loads the latest undistorted recording, those after it, and where each of their faults began. */
export async function selectEngineEvidence(scope: EvidenceScope): Promise<EngineReport[]> {
  const { isUndistorted, matchFault, selectOne, selectAll } = createEngineQueries(scope);
  const latestSequence = (await selectOne(desc, isUndistorted))?.sequence ?? 0;
  const latestReports = await selectAll(gte(reports.sequence, latestSequence));

  const earlierIds: string[] = [];
  for (const issue of ENGINE_ISSUES) {
    if (!latestReports.some((report) => findFault(report, issue))) continue;
    const clear = await selectOne(desc, and(isUndistorted, not(matchFault(issue))));
    const resolvedSequence = getResolvedSequence(scope.resolutions, { type: 'engine', issue });
    const closedSequence = Math.max(resolvedSequence, clear?.sequence ?? -1);
    const first = await selectOne(
      asc,
      and(gt(reports.sequence, closedSequence), matchFault(issue)),
    );
    // Without the clear recording, a report loaded for another fault could extend this fault's run.
    for (const report of [clear, first]) {
      if (report && report.sequence < latestSequence) earlierIds.push(report.id);
    }
  }
  if (earlierIds.length === 0) return latestReports;
  return [...latestReports, ...(await selectAll(inArray(reports.id, earlierIds)))];
}
