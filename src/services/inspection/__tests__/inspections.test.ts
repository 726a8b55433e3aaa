import { createTestContext } from '../../../../testing/createTestServices';
import { addPaintReport, addVehicle } from '../../../../testing/seed';
import { getVehicle } from '../../garage/vehicles';
import {
  getInspectionDetail,
  getLatestInspection,
  startInspection,
  updateInspection,
} from '../inspections';

let context, vehicleId, inspectionId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  inspectionId = await startInspection(context, {
    vehicleId,
    reading: { odometer: 84_200, odoUnit: 'km' },
  });
});

describe('startInspection', () => {
  it("raises the vehicle's odometer", async () => {
    expect((await getVehicle(context, vehicleId)).odometer).toBe(84_200);
  });
});

describe('getLatestInspection', () => {
  it('returns the odometer and the skipped checks after a restart', async () => {
    await updateInspection(context, { id: inspectionId, skippedChecks: ['engine'] });
    expect(await getLatestInspection(await createTestContext(context), vehicleId)).toMatchObject({
      id: inspectionId,
      odometer: 84_200,
      skippedChecks: ['engine'],
      completedAt: null,
    });
  });

  it('returns null for a vehicle without an inspection', async () => {
    expect(await getLatestInspection(context, await addVehicle(context))).toBeNull();
  });
});

describe('getInspectionDetail', () => {
  it('excludes the reports made outside the inspection', async () => {
    const id = await addPaintReport(context, { vehicleId, inspectionId });
    await addPaintReport(context, { vehicleId });
    expect((await getInspectionDetail(context, inspectionId)).reports).toMatchObject([{ id }]);
  });

  it('returns null for an unknown inspection', async () => {
    expect(await getInspectionDetail(context, 'absent')).toBeNull();
  });
});
