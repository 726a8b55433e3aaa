import { startInspection } from '@/services/inspection/inspections';
import { saveNote } from '@/services/reports/reportEdits';
import { recordTireChange } from '@/services/tires/tireChanges';

import type { TestContext } from './createTestServices';
import { addEngineReport, addPaintReport, addTireReport, addVehicle } from './seed';

/** Adds a vehicle that has rows in every table, three media files and a tire that is worn. */
export async function addInspectedVehicle(context: TestContext) {
  const vehicleId = await addVehicle(context, { nickname: '小蓝 "Blue" 🚗' });
  await recordTireChange(context, {
    vehicleId,
    action: { kind: 'rotation', pattern: 'cross' },
    odometer: 80_000,
    odoUnit: 'km',
  });
  const reading = { odometer: 84_200, odoUnit: 'km' as const };
  const inspectionId = await startInspection(context, { vehicleId, reading });
  const options = { ...reading, vehicleId, inspectionId };

  const engineReportId = await addEngineReport(context, {
    ...options,
    probabilities: { belt: 0.9 },
  });
  const paintReportId = await addPaintReport(context, {
    ...options,
    photos: [{ findings: [{ kind: 'dent' }] }],
  });
  const tireReportId = await addTireReport(context, {
    ...options,
    gaugeDepthsMm: { FL: 5 },
    photos: { RR: { leftMm: 2.4 } },
  });
  await saveNote(context, { reportId: engineReportId, note: "Cold start\n冷启动 <b>'; --" });
  return { vehicleId, inspectionId, engineReportId, paintReportId, tireReportId };
}
