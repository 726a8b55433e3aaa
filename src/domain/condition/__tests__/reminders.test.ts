import { range } from 'd3-array';
import { addDays } from 'date-fns/addDays';

import {
  createEngineReport,
  createTireReading,
  createTireReport,
  TIMESTAMP,
} from '../../../../testing/builders';
import { createOverview } from '../../../../testing/histories';
import { planReminders } from '../reminders';

function getMorningAfter(dayCount) {
  return addDays(TIMESTAMP, dayCount).setHours(10, 0, 0, 0);
}

function createEngineReportOfDay(dayIndex) {
  return createEngineReport({ createdAt: addDays(TIMESTAMP, dayIndex).getTime() });
}

describe('planReminders', () => {
  it('chooses the check that is due first', () => {
    const wornTires = createTireReport({ tireReadings: [createTireReading({ minMm: 2 })] });
    expect(
      planReminders([createOverview([createEngineReportOfDay(-70), wornTires])], TIMESTAMP),
    ).toMatchObject([{ check: 'engine', deliverAt: getMorningAfter(20) }]);
  });

  it('reminds tomorrow of outdated tires, whatever was checked since', () => {
    const oldTires = createTireReport({ tireReadings: [createTireReading({ measuredAt: 0 })] });
    expect(
      planReminders([createOverview([createEngineReport(), oldTires])], TIMESTAMP),
    ).toMatchObject([{ check: 'tire', deliverAt: getMorningAfter(1) }]);
  });

  it.each([{ purpose: 'evaluating' }, { archivedAt: TIMESTAMP }])(
    'skips a vehicle with %j',
    (details) => {
      expect(planReminders([createOverview([createEngineReport()], details)], TIMESTAMP)).toEqual(
        [],
      );
    },
  );

  it('skips a vehicle without a result', () => {
    expect(planReminders([createOverview()], TIMESTAMP)).toEqual([]);
  });

  it('keeps the 60 soonest', () => {
    const overviews = range(70).map((index) => createOverview([createEngineReportOfDay(-index)]));
    expect(planReminders(overviews, TIMESTAMP).map(({ deliverAt }) => deliverAt)).toEqual(
      range(21, 81).map(getMorningAfter),
    );
  });
});
