import { createTestContext } from '../../../../testing/createTestServices';
import { loadReport } from '../../../../testing/loadReport';
import { addPaintReport, addVehicle } from '../../../../testing/seed';
import { addInspectedVehicle } from '../../../../testing/seedGarage';
import { getVehicle } from '../../garage/vehicles';
import { getInspectionDetail } from '../../inspection/inspections';
import { correctOdometer, saveNote } from '../reportEdits';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context, { odometer: 80_000 });
});

describe('saveNote', () => {
  it('changes only the given report', async () => {
    const ids = [
      await addPaintReport(context, { vehicleId }),
      await addPaintReport(context, { vehicleId }),
    ];
    await saveNote(context, { reportId: ids[0], note: 'Washed' });
    expect(await Promise.all(ids.map((id) => loadReport(context, id)))).toMatchObject([
      { note: 'Washed' },
      { note: null },
    ]);
  });
});

describe('correctOdometer', () => {
  it.each([
    [842_000, 84_200, 84_200],
    [8420, 84_200, 84_200],
    [7000, 70_000, 70_000],
  ])(
    'after correcting %d to %d, leaves a vehicle of 80,000 km at %d',
    async (typedOdometer, odometer, expected) => {
      const reportId = await addPaintReport(context, { vehicleId, odometer: typedOdometer });
      await correctOdometer(context, { reportId, reading: { odometer, odoUnit: 'km' } });
      expect((await getVehicle(context, vehicleId)).odometer).toBe(expected);
    },
  );

  it('corrects an inspection and all its reports together', async () => {
    const { inspectionId, tireReportId } = await addInspectedVehicle(context);
    const reading = { odometer: 52_000, odoUnit: 'mi' };
    await correctOdometer(context, { reportId: tireReportId, reading });
    expect(await getInspectionDetail(context, inspectionId)).toMatchObject({
      inspection: reading,
      reports: [reading, reading, reading],
    });
  });
});
