import { listTireChanges } from '@/domain/tire/tireMounts';

import { createTestContext } from '../../../../testing/createTestServices';
import { addVehicle } from '../../../../testing/seed';
import { listTireMounts, recordTireChange, undoTireChange } from '../tireChanges';
import { getVehicle } from '../vehicles';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  await recordTireChange(context, {
    vehicleId,
    change: { kind: 'rotation', pattern: 'cross' },
    mountedAt: 100,
    odometer: 1000,
    odoUnit: 'km',
  });
});

function recordSwap(mountedAt) {
  return recordTireChange(context, {
    vehicleId,
    change: { kind: 'swap' },
    mountedAt,
    odometer: 2000,
    odoUnit: 'km',
  });
}

async function listChangeKinds() {
  return listTireChanges(await listTireMounts(context, vehicleId)).map(
    ({ changeKind }) => changeKind,
  );
}

describe('recordTireChange', () => {
  it.each([200, 100, 50])(
    'orders a change with the timestamp %d after the one recorded before it',
    async (mountedAt) => {
      await recordSwap(mountedAt);
      expect(await listChangeKinds()).toEqual(['swap', 'rotation']);
    },
  );

  it("raises the vehicle's odometer", async () => {
    await recordSwap(200);
    expect((await getVehicle(context, vehicleId)).odometer).toBe(2000);
  });
});

describe('undoTireChange', () => {
  beforeEach(async () => {
    await recordSwap(200);
    await undoTireChange(context, { vehicleId, mountedAt: 200 });
  });

  it('removes only that change', async () => {
    expect(await listChangeKinds()).toEqual(['rotation']);
  });

  it('retracts the odometer value that the change set', async () => {
    expect((await getVehicle(context, vehicleId)).odometer).toBe(1000);
  });
});
