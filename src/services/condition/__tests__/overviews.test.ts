import { getOriginalSetId } from '@/domain/tire/tireChanges';

import { createSettings } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { addEngineReport, addTireReport, addVehicle } from '../../../../testing/seed';
import { recordTireChange } from '../../tires/tireChanges';
import { getVehicleOverview, listVehicleOverviews } from '../overviews';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  await addTireReport(context, { vehicleId, createdAt: 100, gaugeDepthsMm: { FL: 1, RL: 3.5 } });
});

async function getDepthsByPosition() {
  const { tires } = (await getVehicleOverview(context, vehicleId)).condition.tire;
  return Object.fromEntries(
    tires
      .filter(({ reading }) => reading)
      .map(({ position, reading }) => [position, reading.minMm]),
  );
}

function changeTires(changedAt, action) {
  return recordTireChange(context, {
    vehicleId,
    time: { measuredAt: changedAt, sequence: changedAt },
    action,
    odometer: changedAt,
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
    await changeTires(200, { kind: 'swap', setId: 'winter' });
    await addTireReport(context, { vehicleId, createdAt: 300, gaugeDepthsMm: { FL: 8, FR: 8 } });
    await changeTires(400, { kind: 'swap', setId: getOriginalSetId(vehicleId) });
    expect(await getDepthsByPosition()).toEqual({ FL: 1, RL: 3.5 });
  });

  it('rates tires by the current alert threshold', async () => {
    const settings = createSettings({ alertThresholdMm: 4 });
    const { condition } = await getVehicleOverview({ ...context, settings }, vehicleId);
    expect(condition.tire.tires[2].reading.safety).toBe('replace soon');
  });

  it('keeps the latest engine result when a later attempt fails', async () => {
    await addEngineReport(context, { vehicleId });
    const reportId = await addEngineReport(context, { vehicleId, probabilities: { knock: 0.9 } });
    await addEngineReport(context, { vehicleId, probabilities: { engineProbability: 0 } });
    expect((await getVehicleOverview(context, vehicleId)).condition.engine.source.reportId).toBe(
      reportId,
    );
  });

  it('returns null for an unknown vehicle', async () => {
    expect(await getVehicleOverview(context, 'absent')).toBeNull();
  });
});

describe('listVehicleOverviews', () => {
  it('gives each vehicle only its own results', async () => {
    const otherId = await addVehicle(context);
    expect(await listVehicleOverviews(context)).toMatchObject([
      { vehicle: { id: vehicleId }, condition: { status: 'urgent' } },
      { vehicle: { id: otherId }, condition: { status: 'unchecked' } },
    ]);
  });
});
