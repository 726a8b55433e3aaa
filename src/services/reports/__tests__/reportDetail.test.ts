import { createTestContext } from '../../../../testing/createTestServices';
import {
  addEngineReport,
  addPaintReport,
  addTireReport,
  addVehicle,
} from '../../../../testing/seed';
import { recordTireChange } from '../../tires/tireChanges';
import { getReportDetail } from '../reportDetail';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

function addGaugeReport(odometer, gaugeDepthsMm, options = {}) {
  return addTireReport(context, {
    vehicleId,
    createdAt: odometer,
    odometer,
    gaugeDepthsMm,
    ...options,
  });
}

async function getTireWear(reportId) {
  return (await getReportDetail(context, reportId)).tireWear;
}

async function getChangeSummary(reportId) {
  return (await getReportDetail(context, reportId)).changeSummary;
}

describe('the tire wear of a report', () => {
  it('estimates 19,000 km from 4.0 and 3.5 mm, 5,000 km apart', async () => {
    await addGaugeReport(80_000, { FL: 4 });
    expect((await getTireWear(await addGaugeReport(85_000, { FL: 3.5 }))).FL.estReplaceKm).toBe(
      19_000,
    );
  });

  it('converts an odometer in miles', async () => {
    await addGaugeReport(50_000, { FL: 4 }, { odoUnit: 'mi' });
    expect((await getTireWear(await addGaugeReport(85_467, { FL: 3.5 }))).FL.estReplaceKm).toBe(
      19_000,
    );
  });

  it('follows each tire through a rotation just before the second check', async () => {
    await addGaugeReport(0, { FL: 5, RL: 5.5 });
    await recordTireChange(context, {
      vehicleId,
      action: { kind: 'rotation', pattern: 'frontToRear' },
      time: { measuredAt: 9999, sequence: 9999 },
      odometer: 10_000,
      odoUnit: 'km',
    });
    expect(await getTireWear(await addGaugeReport(10_000, { FL: 4.9, RL: 3.5 }))).toMatchObject({
      FL: { estReplaceKm: 55_000 },
      RL: { estReplaceKm: 12_667 },
    });
  });

  it('ignores later reports', async () => {
    const reportId = await addGaugeReport(0, { FL: 4 });
    await addGaugeReport(5000, { FL: 3.5 });
    expect((await getTireWear(reportId)).FL.estReplaceKm).toBeNull();
  });

  it('ignores other vehicles', async () => {
    await addGaugeReport(0, { FL: 4 }, { vehicleId: await addVehicle(context) });
    expect((await getTireWear(await addGaugeReport(5000, { FL: 3.5 }))).FL.estReplaceKm).toBeNull();
  });
});

describe('the change summary of a report', () => {
  const dentedHood = { zone: 'hood', findings: [{ kind: 'dent' }] };

  it('is null for the first check', async () => {
    expect(await getChangeSummary(await addGaugeReport(0, { FL: 4 }))).toBeNull();
  });

  it('lists the tread that each tire lost', async () => {
    await addGaugeReport(100, { FL: 4.1, FR: 5 });
    expect(await getChangeSummary(await addGaugeReport(200, { FL: 3.1, FR: 5, RL: 5 }))).toEqual({
      previousCheckAt: 100,
      changes: [{ type: 'tire', position: 'FL', lostMm: 1 }],
    });
  });

  it('compares an engine check with the previous complete one', async () => {
    await addEngineReport(context, { vehicleId, createdAt: 100, probabilities: { belt: 0.4 } });
    await addEngineReport(context, {
      vehicleId,
      createdAt: 200,
      probabilities: { engineProbability: 0 },
    });
    const reportId = await addEngineReport(context, { vehicleId, probabilities: { belt: 0.9 } });
    expect(await getChangeSummary(reportId)).toEqual({
      previousCheckAt: 100,
      changes: [{ type: 'engine', issue: 'belt', trend: 'worse' }],
    });
  });

  it('compares a paint zone with the latest check that covered it', async () => {
    await addPaintReport(context, { vehicleId, createdAt: 100, photos: [{ zone: 'hood' }] });
    await addPaintReport(context, { vehicleId, createdAt: 200, photos: [{ zone: 'roof' }] });
    expect(
      await getChangeSummary(await addPaintReport(context, { vehicleId, photos: [dentedHood] })),
    ).toMatchObject({
      previousCheckAt: 100,
      changes: [{ subject: { zone: 'hood', kind: 'dent' }, trend: 'new' }],
    });
  });

  it('does not call damage new in a zone that was never analysed', async () => {
    await addPaintReport(context, {
      vehicleId,
      photos: [{ zone: 'roof' }, { zone: 'hood', carProbability: 0 }],
    });
    expect(
      await getChangeSummary(await addPaintReport(context, { vehicleId, photos: [dentedHood] })),
    ).toBeNull();
  });
});
