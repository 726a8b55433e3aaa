import { createSettings } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { addEngineReport, addTireReport, addVehicle } from '../../../../testing/seed';
import { getVehicleOverview, listVehicleOverviews } from '../overviews';
import { recordTireChange } from '../tireChanges';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  await addTireReport(context, { vehicleId, createdAt: 100, gaugeDepthsMm: { FL: 1, RL: 3.5 } });
});

async function getDepthsByPosition() {
  const { tireReadings } = await getVehicleOverview(context, vehicleId);
  return Object.fromEntries(tireReadings.map(({ position, minMm }) => [position, minMm]));
}

function changeTires(mountedAt, change) {
  return recordTireChange(context, {
    vehicleId,
    mountedAt,
    change,
    odometer: mountedAt,
    odoUnit: 'km',
  });
}

describe('getVehicleOverview', () => {
  it('keeps an unsafe tire when a later check covers only another tire', async () => {
    await addTireReport(context, { vehicleId, gaugeDepthsMm: { RL: 5 } });
    expect(await getDepthsByPosition()).toEqual({ FL: 1, RL: 5 });
  });

  it('keeps an unsafe tire when its later photo has no tread', async () => {
    await addTireReport(context, { vehicleId, photos: { FL: { treadProbability: 0 } } });
    expect(await getDepthsByPosition()).toEqual({ FL: 1, RL: 3.5 });
  });

  it('moves readings with a rotation', async () => {
    await changeTires(200, { kind: 'rotation', pattern: 'cross' });
    expect(await getDepthsByPosition()).toEqual({ RR: 1, FR: 3.5 });
  });

  it('shows a replaced tire as unchecked', async () => {
    await changeTires(200, { kind: 'replacement', positions: ['FL'] });
    expect(await getDepthsByPosition()).toEqual({ RL: 3.5 });
  });

  it('shows the readings of a seasonal set again when it returns', async () => {
    await changeTires(200, { kind: 'swap' });
    await addTireReport(context, { vehicleId, createdAt: 300, gaugeDepthsMm: { FL: 8, FR: 8 } });
    await changeTires(400, { kind: 'swap' });
    expect(await getDepthsByPosition()).toEqual({ FL: 1, RL: 3.5 });
  });

  it('rates tires by the current alert threshold', async () => {
    const settings = createSettings({ alertThresholdMm: 4 });
    const { tireReadings } = await getVehicleOverview({ ...context, settings }, vehicleId);
    expect(tireReadings[1].safety).toBe('replace soon');
  });

  it('keeps the latest engine result when a later attempt fails', async () => {
    await addEngineReport(context, { vehicleId });
    const reportId = await addEngineReport(context, { vehicleId, probabilities: { knock: 0.9 } });
    await addEngineReport(context, { vehicleId, probabilities: { engineProbability: 0 } });
    expect((await getVehicleOverview(context, vehicleId)).engineReport.id).toBe(reportId);
  });

  it('returns null for an unknown vehicle', async () => {
    expect(await getVehicleOverview(context, 'absent')).toBeNull();
  });
});

describe('listVehicleOverviews', () => {
  it('gives each vehicle only its own results', async () => {
    const otherId = await addVehicle(context);
    expect(await listVehicleOverviews(context)).toMatchObject([
      { vehicle: { id: vehicleId }, tireReadings: [{ position: 'FL' }, { position: 'RL' }] },
      { vehicle: { id: otherId }, tireReadings: [] },
    ]);
  });
});
