import { and, eq, isNull, ne, or } from 'drizzle-orm';

import {
  findResolution,
  getSubjectKey,
  type DefectResolution,
  type DefectSubject,
} from '@/domain/condition/defect';
import type { DefectNote, OverviewWithNotes } from '@/domain/price/cost';

import { getVehicleOverview } from '../condition/overviews';
import { selectResolutions } from '../condition/resolutions';
import type { ServiceContext } from '../context';
import { defectNotes, vehicles } from '../database/schema';

/**
 * A note belongs to one occurrence of a defect, so its id names the repair that ended the previous
 * occurrence. Unlike a comparison of dates, that holds when the device clock was wrong.
 */
function getNoteId(
  vehicleId: string,
  subject: DefectSubject,
  resolutions: readonly DefectResolution[],
): string {
  const repairs = resolutions.filter(({ outcome }) => outcome === 'repaired');
  const repairId = findResolution(repairs, subject)?.id ?? 'first';
  return `${vehicleId}/${getSubjectKey(subject)}/${repairId}`;
}

/** Resolves to at most one note for each subject, and none from before the subject's last repair. */
export function listDefectNotes(
  { database }: ServiceContext,
  vehicleId: string,
): Promise<DefectNote[]> {
  return database.read(async (session) => {
    const resolutions = await selectResolutions(session, vehicleId);
    const rows = await session
      .select()
      .from(defectNotes)
      .where(eq(defectNotes.vehicleId, vehicleId));
    return rows
      .filter(({ id, subject }) => id === getNoteId(vehicleId, subject, resolutions))
      .map(({ subject, repairQuote, sellerAnswer }) => ({ subject, repairQuote, sellerAnswer }));
  });
}

/** Omits the vehicles that have been deleted. */
export async function listOverviewsWithNotes(
  context: ServiceContext,
  vehicleIds: readonly string[],
): Promise<OverviewWithNotes[]> {
  const overviews = [];
  for (const vehicleId of vehicleIds) {
    const overview = await getVehicleOverview(context, vehicleId);
    if (overview) overviews.push({ ...overview, notes: await listDefectNotes(context, vehicleId) });
  }
  return overviews;
}

export interface DefectNoteUpdate extends DefectNote {
  vehicleId: string;
  /** With a quote, it becomes the currency of all the vehicle's amounts. */
  currency: string;
}

export function saveDefectNote(
  { database }: ServiceContext,
  { vehicleId, currency, ...note }: DefectNoteUpdate,
): Promise<void> {
  return database.write(async (session) => {
    const id = getNoteId(vehicleId, note.subject, await selectResolutions(session, vehicleId));
    await session
      .insert(defectNotes)
      .values({ ...note, id, vehicleId })
      .onConflictDoUpdate({ target: defectNotes.id, set: note });
    if (note.repairQuote === null) return;
    // An unchanged vehicle keeps its `updatedAt`, which decides a restore.
    const hasOtherCurrency = or(isNull(vehicles.currency), ne(vehicles.currency, currency));
    await session
      .update(vehicles)
      .set({ currency })
      .where(and(eq(vehicles.id, vehicleId), hasOtherCurrency));
  });
}
