import { and, eq, isNotNull, lt, ne } from 'drizzle-orm';

import { getPaintSubject } from '@/domain/condition/defect';
import { computeEngineCondition } from '@/domain/condition/engineCondition';
import { computePaintCondition } from '@/domain/condition/paintCondition';
import { UNAGED_CONTEXT } from '@/domain/condition/reportCondition';
import type { EngineReport, PaintReport, Report, TireReport } from '@/domain/reports/report';
import {
  summarizeEngineChanges,
  summarizePaintChanges,
  summarizeTreadChanges,
} from '@/domain/reports/reportChanges';
import type { WearByPosition } from '@/domain/reports/reportDetail';

import { selectEngineEvidence } from '../condition/engineEvidence';
import type { EvidenceScope } from '../condition/evidenceScope';
import { selectPaintEvidence } from '../condition/paintEvidence';
import { paintFindings } from '../database/schema';

function limitScope(scope: EvidenceScope, report: Report): EvidenceScope {
  const resolutions = scope.resolutions.filter(({ sequence }) => sequence < report.sequence);
  return { ...scope, resolutions, before: report };
}

export async function selectEngineSummary(vehicleScope: EvidenceScope, report: EngineReport) {
  const scope = limitScope(vehicleScope, report);
  const history = { ...scope, engineReports: await selectEngineEvidence(scope) };
  return summarizeEngineChanges(computeEngineCondition(history, UNAGED_CONTEXT), report);
}

export async function selectPaintComparison(vehicleScope: EvidenceScope, report: PaintReport) {
  const scope = limitScope(vehicleScope, report);
  const { session, resolutions } = scope;
  const history = { ...(await selectPaintEvidence(scope)), resolutions };
  const { zone, panel, kind } = paintFindings;
  const dismissedRows = await session
    .selectDistinct({ zone, panel, kind })
    .from(paintFindings)
    .where(
      and(
        eq(paintFindings.vehicleId, report.vehicleId),
        lt(paintFindings.sequence, report.sequence),
        ne(paintFindings.reportId, report.id),
        isNotNull(paintFindings.dismissedAt),
      ),
    );
  const condition = computePaintCondition(history, UNAGED_CONTEXT);
  const dismissedSubjects = dismissedRows.map(getPaintSubject);
  return {
    changeSummary: summarizePaintChanges({ condition, resolutions, dismissedSubjects }, report),
    earlierPhotos: condition.panels.flatMap(({ photo }) => photo ?? []),
  };
}

export function getTireSummary(report: TireReport, tireWear: WearByPosition) {
  return summarizeTreadChanges(
    report.tireReadings.flatMap(({ position, minMm }) => {
      const previous = tireWear[position]?.previousSample;
      return previous ? [{ position, minMm, previous }] : [];
    }),
  );
}
