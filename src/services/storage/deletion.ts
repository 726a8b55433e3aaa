import { and, eq, type SQL } from 'drizzle-orm';

import type { ServiceContext } from '../context';
import { deleteUnusedDatabases } from './databaseFiles';
import { allowEmptyGarage } from './emptyGarage';
import { deleteMediaFiles, listMediaFiles } from './mediaFiles';
import { selectAttachedImages } from './mediaPaths';
import { deletePreferences } from './preferences';
import { yieldAfterTimeSlice } from './timeSlice';
import type { Session } from '../database/openDatabase';
import { media, reports, vehicles } from '../database/schema';
import { clearErrorLog, logRejection } from '../diagnostics/errorLog';
import { getReminderId, getTireAlertId } from '../notifications/notificationIds';
import { enqueueNotificationChange } from '../notifications/notificationQueue';

interface Deletion {
  /** Matches the reports that `deleteRows` removes. */
  reportCondition: SQL;
  notificationIds: readonly string[];
  /** Resolves to the files of the deleted rows that belong to no report. */
  deleteRows: (session: Session) => Promise<{ localUri: string }[]>;
}

/**
 * Notifications and caches go before the commit, because nothing would find them after a
 * termination. Media files go after it, so that no row ever lacks its file.
 */
async function runDeletion(context: ServiceContext, deletion: Deletion): Promise<void> {
  const { database, fileStorage, notificationScheduler } = context;
  const files = await enqueueNotificationChange(async () => {
    await Promise.all([
      logRejection('clear cache', fileStorage.clearCache()),
      ...deletion.notificationIds.map((id) =>
        logRejection('cancel notification', notificationScheduler.cancel(id)),
      ),
    ]);
    return database.write(async (session) => {
      const mediaRows = await session
        .select({ localUri: media.localUri })
        .from(media)
        .innerJoin(reports, eq(reports.id, media.reportId))
        .where(deletion.reportCondition);
      return [...mediaRows, ...(await deletion.deleteRows(session))];
    });
  });
  await deleteMediaFiles(fileStorage, files);
}

export function deleteReport(context: ServiceContext, reportId: string): Promise<void> {
  const reportCondition = eq(reports.id, reportId);
  return runDeletion(context, {
    reportCondition,
    notificationIds: [getTireAlertId(reportId)],
    async deleteRows(session) {
      await session.delete(reports).where(reportCondition);
      return [];
    },
  });
}

export async function deleteVehicle(context: ServiceContext, vehicleId: string): Promise<void> {
  const reportCondition = eq(reports.vehicleId, vehicleId);
  const tireReports = await context.database.read((session) =>
    session
      .select({ id: reports.id })
      .from(reports)
      .where(and(reportCondition, eq(reports.type, 'tire'))),
  );
  await runDeletion(context, {
    reportCondition,
    notificationIds: [getReminderId(vehicleId), ...tireReports.map(({ id }) => getTireAlertId(id))],
    async deleteRows(session) {
      const images = await selectAttachedImages(session, vehicleId);
      await allowEmptyGarage(session);
      await session.delete(vehicles).where(eq(vehicles.id, vehicleId));
      return images;
    },
  });
}

/** Rejects if anything remains. Settings go last, so the user stays in Settings and can repeat it. */
export async function deleteAllData(context: ServiceContext): Promise<void> {
  const { database, fileStorage, keyValueStorage, notificationScheduler } = context;
  await enqueueNotificationChange(async () => {
    await notificationScheduler.cancelAll();
    await fileStorage.clearCache();
    await deleteUnusedDatabases(context);
    await database.write(async (session) => {
      await allowEmptyGarage(session);
      await session.delete(vehicles);
    });
  });
  for (const { localUri } of await listMediaFiles(fileStorage)) {
    await fileStorage.deleteFile(fileStorage.getDocumentUri(localUri));
    await yieldAfterTimeSlice();
  }
  await clearErrorLog();
  await deletePreferences(keyValueStorage);
}
