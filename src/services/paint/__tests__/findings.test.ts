import { FULL_BOX } from '@/domain/common/geometry';

import { createTestContext } from '../../../../testing/createTestServices';
import { loadReport } from '../../../../testing/loadReport';
import { addPaintReport, addVehicle } from '../../../../testing/seed';
import { addUserFinding, setFindingDismissed } from '../findings';

let context, vehicleId;

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

describe('setFindingDismissed', () => {
  it.each([
    [[true], 'partial'],
    [[true, false], 'attention'],
  ])(
    'after the values %j, gives a report with one finding the status %s',
    async (values, expected) => {
      const reportId = await addPaintReport(context, {
        vehicleId,
        photos: [{ findings: [{ kind: 'dent' }] }],
      });
      const [{ id: findingId }] = (await loadReport(context, reportId)).paintFindings;
      for (const isDismissed of values) {
        await setFindingDismissed(context, { findingId, isDismissed });
      }
      expect((await loadReport(context, reportId)).overall).toBe(expected);
    },
  );
});

describe('addUserFinding', () => {
  it('makes a clean report need attention', async () => {
    const reportId = await addPaintReport(context, { vehicleId });
    const [{ id: mediaId }] = (await loadReport(context, reportId)).photos;
    await addUserFinding(context, {
      mediaId,
      kind: 'chip',
      box: FULL_BOX,
      depthClass: null,
    });
    expect(await loadReport(context, reportId)).toMatchObject({
      overall: 'attention',
      paintFindings: [{ origin: 'user', box: FULL_BOX }],
    });
  });
});

describe('a later photo with a dent', () => {
  it.each([
    ['front', expect.any(Number)],
    ['hood', null],
  ])(
    'of the %s sets the confirmation of a suggested dent in front to %s',
    async (zone, expected) => {
      const photos = [{ suggestions: [{ kind: 'dent' }] }, { zone, findings: [{ kind: 'dent' }] }];
      const { paintFindings } = await loadReport(
        context,
        await addPaintReport(context, { vehicleId, photos }),
      );
      expect(paintFindings.find(({ isSuggestion }) => isSuggestion).confirmedAt).toEqual(expected);
    },
  );
});
