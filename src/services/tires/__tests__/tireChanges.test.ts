import { createTestContext } from '../../../../testing/createTestServices';
import { addVehicle } from '../../../../testing/seed';
import { getVehicle } from '../../garage/vehicles';
import { deleteTireChange, listTireChanges, recordTireChange } from '../tireChanges';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  const action = { kind: 'rotation', pattern: 'cross' };
  await recordTireChange(context, { vehicleId, action, odometer: 1000, odoUnit: 'km' });
});

afterEach(() => jest.restoreAllMocks());

function recordSwap() {
  const action = { kind: 'swap', setId: 'winter' };
  return recordTireChange(context, { vehicleId, action, odometer: 2000, odoUnit: 'km' });
}

async function listChangeKinds() {
  return (await listTireChanges(context, vehicleId)).map(({ action }) => action.kind);
}

describe('recordTireChange', () => {
  it('orders a change after the one before it when the clock has been set back', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(50);
    await recordSwap();
    expect(await listChangeKinds()).toEqual(['swap', 'rotation']);
  });

  it("sets the vehicle's odometer", async () => {
    await recordSwap();
    expect((await getVehicle(context, vehicleId)).odometer).toBe(2000);
  });
});

describe('deleteTireChange', () => {
  beforeEach(async () => deleteTireChange(context, await recordSwap()));

  it('removes only that change', async () => {
    expect(await listChangeKinds()).toEqual(['rotation']);
  });

  it('retracts the odometer value that the change set', async () => {
    expect((await getVehicle(context, vehicleId)).odometer).toBe(1000);
  });
});
