import { eq } from 'drizzle-orm';

import { computePaintCondition } from '@/domain/condition/paintCondition';
import { listRepairQuestions } from '@/domain/condition/repairQuestions';
import { UNAGED_CONTEXT } from '@/domain/condition/reportCondition';
import { getLatestOdometer } from '@/domain/garage/odometer';
import type { Vehicle } from '@/domain/garage/vehicle';
import type { PaintReport, Report } from '@/domain/reports/report';
import type { ReportDetail } from '@/domain/reports/reportDetail';

import { getTireSummary, selectEngineSummary, selectPaintComparison } from './changeSummary';
import { selectRecording } from './recordings';
import { selectAssessedReports } from '../condition/assessedReports';
import type { EvidenceScope } from '../condition/evidenceScope';
import { selectPaintEvidence } from '../condition/paintEvidence';
import { createEvidenceScope } from '../condition/vehicleHistory';
import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { inspections, reports } from '../database/schema';
import { selectRecentEntries } from '../garage/odometerEntries';
import { selectVehicle } from '../garage/vehicles';
import { selectTireWear } from '../tires/tireWear';

/** The reports of an inspection share its entry, so theirs is the one before the inspection. */
async function selectPreviousOdometer(session: Session, vehicle: Vehicle, report: Report) {
  const inspection =
    report.inspectionId === null
      ? undefined
      : await session
          .select()
          .from(inspections)
          .where(eq(inspections.id, report.inspectionId))
          .get();
  const { sequence } = inspection ?? report;
  return getLatestOdometer(
    await selectRecentEntries(session, vehicle.id, sequence),
    vehicle.odoUnit,
  );
}

async function selectRepairQuestions(scope: EvidenceScope, report: PaintReport) {
  const history = { ...(await selectPaintEvidence(scope)), resolutions: scope.resolutions };
  return listRepairQuestions(report, computePaintCondition(history, UNAGED_CONTEXT));
}

export function getReportDetail(
  { database, settings }: ServiceContext,
  reportId: string,
): Promise<ReportDetail | null> {
  return database.read(async (session): Promise<ReportDetail | null> => {
    const report = (await selectAssessedReports(session, settings, eq(reports.id, reportId), 1)).at(
      0,
    );
    const vehicle = report && (await selectVehicle(session, report.vehicleId));
    if (!report || !vehicle) return null;

    const common = {
      vehicle,
      previousOdometer: await selectPreviousOdometer(session, vehicle, report),
    };
    const scope = await createEvidenceScope(session, settings, vehicle.id);
    switch (report.type) {
      case 'engine':
        return {
          ...common,
          type: report.type,
          report,
          recording: await selectRecording(session, reportId),
          changeSummary: await selectEngineSummary(scope, report),
        };
      case 'paint':
        return {
          ...common,
          type: report.type,
          report,
          repairQuestions: await selectRepairQuestions(scope, report),
          ...(await selectPaintComparison(scope, report)),
        };
      case 'tire': {
        const tireWear = await selectTireWear(session, report);
        const changeSummary = getTireSummary(report, tireWear);
        return { ...common, type: report.type, report, tireWear, changeSummary };
      }
    }
  });
}
