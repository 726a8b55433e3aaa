import { sort } from 'd3-array';
import { inArray } from 'drizzle-orm';

import type { VehicleOverview } from '@/domain/condition/computeCondition';
import { getPaintSubject, isSameSubject } from '@/domain/condition/defect';
import type { Inspection } from '@/domain/inspection/inspection';
import { areAreasOverlapping, BODY_AREAS, isSameArea } from '@/domain/paint/bodyAreas';
import { getActiveFindings, isOpenSuggestion, type PaintFinding } from '@/domain/paint/paint';
import type { DefectNote } from '@/domain/price/cost';
import type { PaintPhoto, Recording, Report } from '@/domain/reports/report';

import { loadServiceHistory, type ServiceHistory } from './serviceHistory';
import type { ServiceContext } from '../../context';
import { reports } from '../../database/schema';
import { listDefectNotes } from '../../garage/defectNotes';
import { selectRecording } from '../../reports/recordings';
import { selectReports } from '../../reports/reportQueries';

/** The report of a vehicle now, or of one inspection. */
export interface ConditionRequest extends VehicleOverview {
  inspection?: Inspection;
  /** Adds the vehicle's checks, repairs and tire changes. */
  includesHistory?: boolean;
}

export interface DamagePhoto {
  photo: PaintPhoto;
  /** The findings of open defects, and the unanswered suggestions. */
  findings: PaintFinding[];
}

export interface ConditionContent extends ConditionRequest {
  notes: DefectNote[];
  /** The reports that the condition cites. */
  reports: Report[];
  recording: Recording | null;
  damagePhotos: DamagePhoto[];
  cleanPhotos: PaintPhoto[];
  history: ServiceHistory | null;
}

function listCitedReportIds({ condition }: VehicleOverview): string[] {
  const { engine, paint, tire, defects } = condition;
  const ids = [
    ...[engine, ...tire.tires].map(({ source }) => source?.reportId),
    ...paint.panels.map(({ photo }) => photo?.reportId),
    ...defects.map(({ reportId }) => reportId),
  ];
  return [...new Set(ids.flatMap((id) => id ?? []))];
}

/** Keeps the photos of each defect's latest report and of each panel's latest check. */
function splitPaintPhotos(
  { condition: { paint } }: VehicleOverview,
  citedReports: readonly Report[],
) {
  const isOfOpenDefect = (finding: PaintFinding) =>
    paint.defects.some(
      ({ subject, reportId }) =>
        reportId === finding.reportId && isSameSubject(subject, getPaintSubject(finding)),
    );
  const isCurrent = (photo: PaintPhoto) =>
    photo.agingScore !== null &&
    paint.panels.some(
      (panel) => panel.photo?.reportId === photo.reportId && areAreasOverlapping(panel, photo),
    );

  const entries = citedReports
    .filter((report) => report.type === 'paint')
    .flatMap(({ photos, paintFindings }) =>
      photos.map((photo) => {
        const ownFindings = paintFindings.filter(({ mediaId }) => mediaId === photo.id);
        const damage = getActiveFindings(ownFindings);
        const suggestions = isCurrent(photo) ? ownFindings.filter(isOpenSuggestion) : [];
        const isClean = isCurrent(photo) && damage.length + suggestions.length === 0;
        return { photo, findings: [...damage.filter(isOfOpenDefect), ...suggestions], isClean };
      }),
    );
  const sortedEntries = sort(entries, ({ photo }) =>
    BODY_AREAS.findIndex((area) => isSameArea(area, photo)),
  );
  return {
    damagePhotos: sortedEntries.filter(({ findings }) => findings.length > 0),
    cleanPhotos: sortedEntries.filter(({ isClean }) => isClean).map(({ photo }) => photo),
  };
}

export async function loadConditionContent(
  context: ServiceContext,
  request: ConditionRequest,
): Promise<ConditionContent> {
  const { database, settings } = context;
  const { vehicle, condition } = request;
  const ids = listCitedReportIds(request);
  const engineReportId = condition.engine.source?.reportId;
  const citedReports = await database.read((session) =>
    selectReports(session, settings, inArray(reports.id, ids), ids.length),
  );
  return {
    ...request,
    ...splitPaintPhotos(request, citedReports),
    reports: citedReports,
    notes: await listDefectNotes(context, vehicle.id),
    recording: engineReportId
      ? await database.read((session) => selectRecording(session, engineReportId))
      : null,
    history: request.includesHistory ? await loadServiceHistory(context, vehicle.id) : null,
  };
}
