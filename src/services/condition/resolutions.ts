import { and, eq, isNull } from 'drizzle-orm';

import type { DefectResolution } from '@/domain/condition/defect';

import type { ServiceContext } from '../context';
import type { Session } from '../database/openDatabase';
import { defectResolutions } from '../database/schema';

export interface ResolutionEntry extends Pick<DefectResolution, 'subject' | 'outcome' | 'note'> {
  vehicleId: string;
}

export function selectResolutions(
  session: Session,
  vehicleId: string,
): Promise<DefectResolution[]> {
  return session
    .select()
    .from(defectResolutions)
    .where(and(eq(defectResolutions.vehicleId, vehicleId), isNull(defectResolutions.undoneAt)));
}

/** Resolves to the resolution's id. */
export async function resolveDefect(
  { database, generateId, sequenceClock }: ServiceContext,
  entry: ResolutionEntry,
): Promise<string> {
  const id = generateId();
  const { measuredAt: resolvedAt, sequence } = sequenceClock.getMeasurementTime();
  await database.write((session) =>
    session.insert(defectResolutions).values({ ...entry, id, resolvedAt, sequence }),
  );
  return id;
}

export async function undoResolution(
  { database }: ServiceContext,
  resolutionId: string,
): Promise<void> {
  await database.write((session) =>
    session
      .update(defectResolutions)
      .set({ undoneAt: Date.now() })
      .where(eq(defectResolutions.id, resolutionId)),
  );
}
