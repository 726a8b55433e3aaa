import { addDays } from 'date-fns/addDays';

import { createSettings } from '../../../../testing/builders';
import { createTestContext } from '../../../../testing/createTestServices';
import { addTireReport, addVehicle } from '../../../../testing/seed';
import { deleteReport } from '../../storage/deletion';
import { listVehicleOverviews } from '../overviews';

let context, vehicleId, reportId, cachedOverviews;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  await addVehicle(context);
  const gaugeDepthsMm = { FL: 3.5, FR: 6, RL: 6, RR: 6 };
  reportId = await addTireReport(context, { vehicleId, gaugeDepthsMm });
  cachedOverviews = await listVehicleOverviews(context);
});

afterEach(() => jest.restoreAllMocks());

async function getTireStatus(overrides = {}) {
  const overviews = await listVehicleOverviews({ ...context, ...overrides });
  return overviews.find(({ vehicle }) => vehicle.id === vehicleId).condition.tire.status;
}

it('reuses the overview of a vehicle that a write did not touch', async () => {
  await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 1 } });
  const isOther = ({ vehicle }) => vehicle.id !== vehicleId;

  expect((await listVehicleOverviews(context)).find(isOther)).toBe(cachedOverviews.find(isOther));
});

it('follows a new report', async () => {
  await addTireReport(context, { vehicleId, gaugeDepthsMm: { FL: 1 } });

  expect(await getTireStatus()).toBe('urgent');
});

it('follows a deletion', async () => {
  await deleteReport(context, reportId);

  expect(await getTireStatus()).toBe('unchecked');
});

it('follows the alert threshold', async () => {
  const settings = createSettings({ alertThresholdMm: 4 });

  expect(await getTireStatus({ settings })).toBe('attention');
});

it('follows the date', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(addDays(Date.now(), 181).getTime());

  expect(await getTireStatus()).toBe('outdated');
});
