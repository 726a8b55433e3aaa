import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';

import { computeCondition } from '@/domain/condition/computeCondition';
import { collectEvidence } from '@/domain/condition/history';
import { getStatusRank } from '@/domain/condition/status';
import { areAreasOverlapping } from '@/domain/paint/bodyAreas';

import { anyCheck, anySteps, playHistory } from '../../../../testing/randomHistory';
import { reports } from '../../database/schema';
import { selectReports } from '../../reports/reportQueries';
import { deleteReport } from '../../storage/deletion';
import { selectVehicleHistory } from '../vehicleHistory';

jest.setTimeout(300_000);

// Photo quality plays no part here, and measuring it would take most of the time.
jest.mock('@/analysis/image/photoQuality', () => ({ findPhotoQualityIssue: async () => null }));

afterEach(() => jest.restoreAllMocks());

function assertForHistories(arbitraries, checkProperty) {
  const property = fc.asyncProperty(anySteps, ...arbitraries, async (steps, ...values) =>
    checkProperty(await playHistory(steps), ...values),
  );
  return fc.assert(property, { seed: 1, numRuns: 40 });
}

function listParts({ engine, paint, tire }) {
  return [engine, ...paint.panels, ...tire.tires];
}

function isCoveredBy(check, part) {
  if ('zone' in part) {
    return check.type === 'paint' && check.photos.some((photo) => areAreasOverlapping(photo, part));
  }
  if ('position' in part) {
    return check.type === 'tire' && part.position in { ...check.gaugeDepthsMm, ...check.photos };
  }
  return check.type === 'engine';
}

function expectNoImprovement(earlierPart, laterPart) {
  expect(laterPart.status === 'unchecked').toBe(earlierPart.status === 'unchecked');
  expect(getStatusRank(laterPart.status)).toBeGreaterThanOrEqual(getStatusRank(earlierPart.status));
}

describe('over random histories', () => {
  it('checking one part never improves the status of another', () =>
    assertForHistories([anyCheck], async ({ getOverview, playStep }, check) => {
      const earlierParts = listParts((await getOverview()).condition);
      await playStep(check);
      listParts((await getOverview()).condition).forEach((part, index) => {
        if (!isCoveredBy(check, part)) expectNoImprovement(earlierParts[index], part);
      });
    }));

  it('time alone never improves a status', () =>
    assertForHistories(
      [fc.integer({ min: 1, max: 400 })],
      async ({ getOverview, advanceDays }, dayCount) => {
        const listAll = ({ condition }) => [
          condition,
          condition.paint,
          condition.tire,
          ...listParts(condition),
        ];
        const earlierParts = listAll(await getOverview());
        advanceDays(dayCount);
        listAll(await getOverview()).forEach((part, index) =>
          expectNoImprovement(earlierParts[index], part),
        );
      },
    ));

  it('deleting the latest report restores the earlier condition and odometer', () =>
    assertForHistories([anyCheck], async ({ context, getOverview, playStep }, check) => {
      const expected = await getOverview();
      await deleteReport(context, await playStep(check));
      expect(await getOverview()).toEqual(expected);
    }));

  it('nothing unchecked, uncertain or outdated reads ok', () =>
    assertForHistories([], async ({ getOverview }) => {
      const { condition } = await getOverview();
      const { engine, paint, tire } = condition;
      const roadTires = tire.tires.filter(({ position }) => position !== 'spare');
      const isCurrent = (measuredAt) => addDays(measuredAt, 180) >= Date.now();
      const isSound = {
        engine:
          engine.source !== null &&
          isCurrent(engine.source.measuredAt) &&
          engine.defects.length === 0,
        paint:
          paint.defects.length === 0 &&
          paint.panels.every(({ photo }) => photo && isCurrent(photo.capturedAt)),
        tire: roadTires.every(
          ({ reading }) =>
            reading &&
            isCurrent(reading.measuredAt) &&
            (reading.lowerBoundMm ?? reading.minMm) >= 3,
        ),
      };
      const okChecks = condition.applicableChecks.filter((type) =>
        [condition, condition[type]].some(({ status }) => status === 'ok'),
      );
      expect(okChecks.filter((type) => !isSound[type])).toEqual([]);
    }));

  it('the evidence that the query loads gives the same condition as all reports', () =>
    assertForHistories([], async ({ context, vehicleId, getOverview }) => {
      const { database, settings } = context;
      const { vehicle, condition } = await getOverview();
      const fullHistory = await database.read(async (session) => ({
        ...(await selectVehicleHistory(session, settings, vehicle)),
        ...collectEvidence(
          await selectReports(session, settings, eq(reports.vehicleId, vehicleId), 100),
        ),
      }));
      expect(condition).toEqual(computeCondition(fullHistory, settings, Date.now()));
    }));
});
