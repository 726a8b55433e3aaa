import { and, eq, exists, type SQL } from 'drizzle-orm';

import { sortBySequence } from '@/domain/common/sequence';
import { findResolution, isSameSubject, type DefectSubject } from '@/domain/condition/defect';
import {
  listDefectEvents,
  locateSubject,
  type DefectDetail,
  type ResolvedDefect,
} from '@/domain/condition/defectEvents';

import { selectOverview } from './overviews';
import { selectResolutions } from './resolutions';
import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { checklistAnswers, media, reports } from '../database/schema';
import { selectReports } from '../reports/reportQueries';
import { selectTireHistory } from '../tires/tireHistory';

const MAX_REPORT_COUNT = 20;

export interface DefectKey {
  vehicleId: string;
  subject: DefectSubject;
}

/** Matches the reports that can have looked at `subject`. */
function matchReports(
  session: Session,
  subject: Exclude<DefectSubject, { type: 'checklist' }>,
): SQL | undefined {
  const isOfType = eq(reports.type, subject.type);
  if (subject.type !== 'paint') return isOfType;
  const zonePhotos = session
    .select({ id: media.id })
    .from(media)
    .where(and(eq(media.reportId, reports.id), eq(media.zone, subject.zone)));
  return and(isOfType, exists(zonePhotos));
}

export function getDefectDetail(
  context: ServiceContext,
  { vehicleId, subject }: DefectKey,
): Promise<DefectDetail | null> {
  const { database, settings } = context;
  return database.read(async (session) => {
    const overview = await selectOverview(context, session, vehicleId);
    if (!overview) return null;
    const { periods } = await selectTireHistory(session, vehicleId);
    const isOfVehicle = eq(reports.vehicleId, vehicleId);
    const events = listDefectEvents(subject, {
      periods,
      reports:
        subject.type === 'checklist'
          ? []
          : await selectReports(
              session,
              settings,
              and(isOfVehicle, matchReports(session, subject)),
              MAX_REPORT_COUNT,
            ),
      checklistAnswers: await session
        .select()
        .from(checklistAnswers)
        .where(eq(checklistAnswers.vehicleId, vehicleId)),
      resolutions: await selectResolutions(session, vehicleId),
    });
    const defect = overview.condition.defects.find((other) =>
      isSameSubject(other.subject, subject),
    );
    return { ...overview, ...locateSubject(subject, periods), defect: defect ?? null, events };
  });
}

/** Resolves to the latest resolution of each subject, newest first, also of one that has reopened. */
export function listResolvedDefects(
  { database }: ServiceContext,
  vehicleId: string,
): Promise<ResolvedDefect[]> {
  return database.read(async (session) => {
    const resolutions = await selectResolutions(session, vehicleId);
    const { periods } = await selectTireHistory(session, vehicleId);
    return sortBySequence(resolutions)
      .reverse()
      .filter((resolution) => findResolution(resolutions, resolution.subject) === resolution)
      .map((resolution) => ({ ...locateSubject(resolution.subject, periods), resolution }));
  });
}
