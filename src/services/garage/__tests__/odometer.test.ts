import { createVehicleDetails } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { loadReport } from '../../../../testing/loadReport';
import { addPaintReport, addVehicle } from '../../../../testing/seed';
import { getReportDetail } from '../../reports/reportDetail';
import { correctOdometer } from '../../reports/reportEdits';
import { deleteReport } from '../../storage/deletion';
import { getVehicle, saveVehicle } from '../vehicles';

let context, vehicleId, reportId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context, { odometer: 84_200 });
  reportId = await addPaintReport(context, { vehicleId, odometer: 850_000 });
});

async function getOdometer() {
  return (await getVehicle(context, vehicleId)).odometer;
}

function editVehicle(details, isUnitCorrected) {
  return saveVehicle(context, {
    vehicleId,
    details: createVehicleDetails(details),
    isUnitCorrected,
  });
}

describe("a vehicle's odometer", () => {
  it('returns when the report that set it is deleted', async () => {
    await deleteReport(context, reportId);
    expect(await getOdometer()).toBe(84_200);
  });

  it("returns when that report's odometer is cleared", async () => {
    await correctOdometer(context, { reportId, reading: { odometer: null, odoUnit: 'km' } });
    expect(await getOdometer()).toBe(84_200);
  });

  it('returns after the form was saved with the value of that report', async () => {
    await editVehicle({ nickname: 'Renamed', odometer: 850_000 });
    await deleteReport(context, reportId);
    expect(await getOdometer()).toBe(84_200);
  });

  it('takes a lower value from the form', async () => {
    await editVehicle({ odometer: 85_000 });
    expect(await getOdometer()).toBe(85_000);
  });

  it('converts the value typed in the form with the unit', async () => {
    await editVehicle({ odometer: 528_166, odoUnit: 'mi' });
    await deleteReport(context, reportId);
    expect(await getOdometer()).toBe(52_319);
  });

  it('keeps the numbers of earlier entries when their unit is corrected', async () => {
    await editVehicle({ odometer: 850_000, odoUnit: 'mi' }, true);
    expect(await loadReport(context, reportId)).toMatchObject({ odometer: 850_000, odoUnit: 'mi' });
  });
});

it("compares a report's correction with the entry before that report", async () => {
  expect((await getReportDetail(context, reportId)).previousOdometer.odometer).toBe(84_200);
});
