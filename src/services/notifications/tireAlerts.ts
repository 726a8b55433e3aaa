import { groups } from 'd3-array';

import type { VehicleOverview } from '@/domain/condition/computeCondition';
import type { TreadDefect } from '@/domain/condition/defect';
import { createLocalizer } from '@/i18n/localizer';
import { describeTireVerdict } from '@/i18n/tireText';

import { getTireAlertId } from './notificationIds';
import { scheduleWithPermission } from './scheduleWithPermission';
import type { ServiceContext } from '../context';
import { loadTireAlertLog, saveTireAlertLog, type TireAlertLog } from '../storage/preferences';

/** The mounted tires that one report found worn. */
interface TireAlert {
  reportId: string;
  nickname: string;
  defects: TreadDefect[];
}

function listTireAlerts({ vehicle, condition }: VehicleOverview): TireAlert[] {
  if (vehicle.archivedAt !== null) return [];
  const defects = condition.defects.filter((defect) => defect.type === 'tread');
  return groups(defects, (defect) => defect.reading.reportId).map(([reportId, reportDefects]) => ({
    reportId,
    nickname: vehicle.nickname,
    defects: reportDefects,
  }));
}

function deliverAlert(context: ServiceContext, { reportId, nickname, defects }: TireAlert) {
  const localizer = createLocalizer(context.settings);
  const { t, formatDepth, joinList } = localizer;
  const tires = defects.map(
    ({ position, reading }) => `${t(`tire.positions.${position}`)} ${formatDepth(reading.minMm)}`,
  );
  return scheduleWithPermission(context, {
    id: getTireAlertId(reportId),
    title: describeTireVerdict(
      localizer,
      defects.map((defect) => defect.reading),
    ),
    body: t('notifications.tireAlert', { nickname, tires: joinList(tires) }),
    target: { reportId },
    deliverAt: null,
  });
}

/** Alerts once for each worn tire and status, and withdraws an alert whose tires are all gone. */
export async function updateTireAlerts(
  context: ServiceContext,
  overviews: readonly VehicleOverview[],
): Promise<void> {
  const { keyValueStorage, notificationScheduler, settings } = context;
  const previousLog = await loadTireAlertLog(keyValueStorage);
  const log: TireAlertLog = {};
  for (const alert of overviews.flatMap(listTireAlerts)) {
    const keys = alert.defects.map(({ subject, status }) => `${subject.tireId}/${status}`);
    const isNew = keys.some((key) => !previousLog[alert.reportId]?.includes(key));
    if (isNew && settings.remindersOn) await deliverAlert(context, alert);
    log[alert.reportId] = keys;
  }
  for (const reportId of Object.keys(previousLog)) {
    if (!(reportId in log)) await notificationScheduler.cancel(getTireAlertId(reportId));
  }
  await saveTireAlertLog(keyValueStorage, log);
}
