import { subMonths } from 'date-fns/subMonths';

import { createTestContext } from '../../../../testing/createTestServices';
import {
  addEngineReport,
  addPaintReport,
  addTireReport,
  addVehicle,
} from '../../../../testing/seed';
import { setFindingDismissed } from '../../paint/findings';
import { getReport } from '../reportQueries';
import { getTrends } from '../trends';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

async function getValues(type, period = 'all') {
  return (await getTrends(context, { vehicleId, period }))[type].map(({ value }) => value);
}

describe('getTrends', () => {
  it('lists the minimum depth of each tire, oldest first', async () => {
    const laterId = await addTireReport(context, {
      vehicleId,
      createdAt: 200,
      gaugeDepthsMm: { FL: 4 },
    });
    const earlierId = await addTireReport(context, {
      vehicleId,
      createdAt: 100,
      gaugeDepthsMm: { RR: 5 },
    });
    expect((await getTrends(context, { vehicleId, period: 'all' })).tire).toEqual([
      { reportId: earlierId, createdAt: 100, tireId: `${vehicleId}-original-RR`, value: 5 },
      { reportId: laterId, createdAt: 200, tireId: `${vehicleId}-original-FL`, value: 4 },
    ]);
  });

  it('lists the highest severity of each engine report', async () => {
    await addEngineReport(context, { vehicleId });
    await addEngineReport(context, { vehicleId, probabilities: { belt: 0.4, valve: 0.6 } });
    expect(await getValues('engine')).toEqual([0, 2]);
  });

  it('counts the paint findings that are not dismissed', async () => {
    await addPaintReport(context, { vehicleId });
    const reportId = await addPaintReport(context, {
      vehicleId,
      photos: [{ findings: [{ kind: 'dent' }, { kind: 'chip' }] }],
    });
    const [{ id: findingId }] = (await getReport(context, reportId)).paintFindings;
    await setFindingDismissed(context, { findingId, isDismissed: true });
    expect(await getValues('paint')).toEqual([0, 1]);
  });

  it('does not plot a failed paint report as zero findings', async () => {
    await addPaintReport(context, { vehicleId, photos: [{ carProbability: 0 }] });
    expect(await getValues('paint')).toEqual([]);
  });

  it.each([
    ['halfYear', [5]],
    ['year', [7, 5]],
    ['all', [13, 7, 5]],
  ])('limits the period %s', async (period, expected) => {
    for (const monthCount of [13, 7, 5]) {
      await addTireReport(context, {
        vehicleId,
        createdAt: subMonths(Date.now(), monthCount).getTime(),
        gaugeDepthsMm: { FL: monthCount },
      });
    }
    expect(await getValues('tire', period)).toEqual(expected);
  });
});
