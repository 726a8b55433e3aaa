import { and, eq } from 'drizzle-orm';

import type { ServiceContext } from '../context';
import { deleteMediaFiles, listMediaFiles } from './mediaFiles';
import { deletePreferences } from './preferences';
import { media, reports, vehicles } from '../database/schema';
import { getReminderId, getTireAlertId } from '../notifications/notificationIds';

/**
 * Removes what belonged to deleted rows. It runs after the commit, so that no row ever lacks its
 * file, and it does not reject, because the deletion has already happened.
 */
async function deleteArtifacts(
  { fileStorage, notificationScheduler }: ServiceContext,
  files: readonly { localUri: string }[],
  notificationIds: readonly string[],
): Promise<void> {
  await Promise.allSettled([
    deleteMediaFiles(fileStorage, files),
    fileStorage.clearCache(),
    ...notificationIds.map((id) => notificationScheduler.cancel(id)),
  ]);
}

export async function deleteReport(context: ServiceContext, reportId: string): Promise<void> {
  const files = await context.database.write(async (session) => {
    const mediaRows = await session
      .select({ localUri: media.localUri })
      .from(media)
      .where(eq(media.reportId, reportId));
    await session.delete(reports).where(eq(reports.id, reportId));
    return mediaRows;
  });
  await deleteArtifacts(context, files, [getTireAlertId(reportId)]);
}

export async function deleteVehicle(context: ServiceContext, vehicleId: string): Promise<void> {
  const { files, tireReports } = await context.database.write(async (session) => {
    const belongsToVehicle = eq(reports.vehicleId, vehicleId);
    const ownedRows = {
      files: await session
        .select({ localUri: media.localUri })
        .from(media)
        .innerJoin(reports, eq(reports.id, media.reportId))
        .where(belongsToVehicle),
      tireReports: await session
        .select({ id: reports.id })
        .from(reports)
        .where(and(belongsToVehicle, eq(reports.type, 'tire'))),
    };
    await session.delete(vehicles).where(eq(vehicles.id, vehicleId));
    return ownedRows;
  });
  const alertIds = tireReports.map((report) => getTireAlertId(report.id));
  await deleteArtifacts(context, files, [getReminderId(vehicleId), ...alertIds]);
}

/** Rejects if anything remains. Settings go last, so the user stays in Settings and can repeat it. */
export async function deleteAllData(context: ServiceContext): Promise<void> {
  const { database, fileStorage, keyValueStorage, notificationScheduler } = context;
  await database.write((session) => session.delete(vehicles));
  for (const { localUri } of await listMediaFiles(fileStorage)) {
    await fileStorage.deleteFile(fileStorage.getDocumentUri(localUri));
  }
  await fileStorage.clearCache();
  await notificationScheduler.cancelAll();
  await deletePreferences(keyValueStorage);
}
