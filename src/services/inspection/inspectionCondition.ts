import { max } from 'd3-array';

import { computeCondition, type VehicleCondition } from '@/domain/condition/computeCondition';
import { collectEvidence } from '@/domain/condition/history';
import type { InspectionDetail } from '@/domain/inspection/inspection';
import { getActiveFindings } from '@/domain/paint/paint';
import type { Settings } from '@/domain/settings/settings';

import { selectVehicleHistory } from '../condition/vehicleHistory';
import type { Session } from '../database/openDatabase';
import { selectOdometerEntries } from '../garage/odometerEntries';

/**
 * Coverage comes from the inspection's own results. Paint damage that was open before it stays,
 * because a clean photo closes nothing, and a later tire change does not hide what it measured.
 */
export async function selectInspectionCondition(
  session: Session,
  settings: Settings,
  { inspection, vehicle, reports }: Omit<InspectionDetail, 'condition'>,
): Promise<VehicleCondition> {
  const history = await selectVehicleHistory(session, settings, vehicle);
  const evidence = collectEvidence(reports);
  const reportIds = reports.map((report) => report.id);
  const lastTireSequence =
    max(evidence.tireMeasurements, ({ sequence }) => sequence) ?? inspection.sequence;

  const earlierFindings = getActiveFindings(history.paintFindings).filter(
    ({ reportId, sequence }) => sequence < inspection.sequence && !reportIds.includes(reportId),
  );
  // Without its score, a photo shows its findings but does not count as a check of its panel.
  const earlierPhotos = history.paintPhotos
    .filter(({ id }) => earlierFindings.some(({ mediaId }) => mediaId === id))
    .map((photo) => ({ ...photo, agingScore: null }));

  const { tireHistory } = history;
  const inspectionHistory = {
    ...history,
    ...evidence,
    paintFindings: [...earlierFindings, ...evidence.paintFindings],
    paintPhotos: [...earlierPhotos, ...evidence.paintPhotos],
    tireHistory: {
      ...tireHistory,
      periods: tireHistory.periods.filter(({ startSequence }) => startSequence <= lastTireSequence),
    },
    checklistAnswers: history.checklistAnswers.filter(
      ({ inspectionId }) => inspectionId === inspection.id,
    ),
    odometerEntries: await selectOdometerEntries(session, vehicle.id, reportIds),
  };
  return computeCondition(inspectionHistory, settings, Date.now());
}
