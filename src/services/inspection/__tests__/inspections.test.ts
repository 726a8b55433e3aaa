import { BODY_ZONES } from '@/domain/paint/bodyAreas';

import { createTestContext } from '../../../../testing/createTestServices';
import { addPaintReport, addTireReport, addVehicle } from '../../../../testing/seed';
import { getVehicle } from '../../garage/vehicles';
import { listReports } from '../../reports/history';
import { recordTireChange } from '../../tires/tireChanges';
import {
  cancelInspection,
  correctInspectionOdometer,
  getInspectionDetail,
  getLatestInspection,
  skipInspectionStep,
  startInspection,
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

  it('completes the open inspection', async () => {
    await startInspection(context, { vehicleId, reading: { odometer: null, odoUnit: 'km' } });
    expect(
      (await getInspectionDetail(context, inspectionId)).inspection.completedAt,
    ).not.toBeNull();
  });
});

describe('skipInspectionStep', () => {
  it('stores each of several concurrent skips once', async () => {
    await Promise.all(
      ['checklist', 'engine', 'engine'].map((type) =>
        skipInspectionStep(context, { inspectionId, type }),
      ),
    );
    expect((await getLatestInspection(context, vehicleId)).skippedChecks).toEqual([
      'checklist',
      'engine',
    ]);
  });
});

describe('correctInspectionOdometer', () => {
  it("corrects the inspection's reports", async () => {
    await addPaintReport(context, { vehicleId, inspectionId, odometer: 84_200 });
    const reading = { odometer: 48_200, odoUnit: 'mi' };
    await correctInspectionOdometer(context, { inspectionId, reading });
    expect(await getInspectionDetail(context, inspectionId)).toMatchObject({
      inspection: reading,
      reports: [reading],
    });
  });
});

describe('cancelInspection', () => {
  it('keeps the reports as separate checks', async () => {
    const id = await addPaintReport(context, { vehicleId, inspectionId });
    await cancelInspection(context, inspectionId);
    expect(await listReports(context, { pageSize: 5 })).toMatchObject([{ id, inspectionId: null }]);
  });

  it("retracts the inspection's odometer reading", async () => {
    await cancelInspection(context, inspectionId);
    expect((await getVehicle(context, vehicleId)).odometer).not.toBe(84_200);
  });
});

describe('getLatestInspection', () => {
  it('returns the odometer and the skipped checks after a restart', async () => {
    await skipInspectionStep(context, { inspectionId, type: 'engine' });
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

describe('the condition of an inspection', () => {
  async function getCondition(id = inspectionId) {
    return (await getInspectionDetail(context, id)).condition;
  }

  it('is partial with one paint photo and one tire', async () => {
    await addPaintReport(context, { vehicleId, inspectionId });
    await addTireReport(context, { vehicleId, inspectionId, gaugeDepthsMm: { FL: 6 } });
    expect(await getCondition()).toMatchObject({
      status: 'partial',
      paint: { status: 'partial' },
      tire: { status: 'partial' },
    });
  });

  it('keeps an unsafe tire that a repeated step did not cover', async () => {
    await addTireReport(context, { vehicleId, inspectionId, gaugeDepthsMm: { RR: 1 } });
    await addTireReport(context, { vehicleId, inspectionId, gaugeDepthsMm: { FL: 6 } });
    expect((await getCondition()).status).toBe('urgent');
  });

  it('keeps the tires that it measured after they are replaced', async () => {
    await addTireReport(context, { vehicleId, inspectionId, gaugeDepthsMm: { RR: 1 } });
    const action = { kind: 'replacement', positions: ['RR'] };
    await recordTireChange(context, { vehicleId, action, odometer: 84_300, odoUnit: 'km' });
    expect((await getCondition()).status).toBe('urgent');
  });

  it('keeps paint damage that was open before it', async () => {
    await addPaintReport(context, { vehicleId, photos: [{ findings: [{ kind: 'dent' }] }] });
    const laterId = await startInspection(context, {
      vehicleId,
      reading: { odometer: null, odoUnit: 'km' },
    });
    await addPaintReport(context, {
      vehicleId,
      inspectionId: laterId,
      photos: BODY_ZONES.map((zone) => ({ zone })),
    });
    expect((await getCondition(laterId)).paint.status).toBe('attention');
  });
});
