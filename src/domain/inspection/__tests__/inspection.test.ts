import { millisecondsInDay } from 'date-fns/constants';

import { createEngineReport, createInspection } from '../../../../testing/builders';
import { createOverview } from '../../../../testing/histories';
import { getChecklistItems } from '../checklist';
import { getInspectionSteps, isInspectionExpired } from '../inspection';

function createDetail({ reports = [], skippedChecks = [], powertrain = 'petrol' }) {
  return {
    inspection: createInspection({ skippedChecks }),
    ...createOverview([], { powertrain }),
    reports,
  };
}

describe('getInspectionSteps', () => {
  it('has no engine step for an electric vehicle', () => {
    const steps = getInspectionSteps(createDetail({ powertrain: 'electric' }));
    expect(steps.map(({ type }) => type)).toEqual(['paint', 'tire', 'checklist']);
  });

  it.each([
    ['complete', 'done'],
    ['failed', 'pending'],
    ['analysing', 'pending'],
  ])('maps a report that is %s to %s', (status, state) => {
    const report = createEngineReport({ status });
    expect(getInspectionSteps(createDetail({ reports: [report] }))[0]).toEqual({
      type: 'engine',
      state,
      report,
    });
  });

  it('marks only the skipped check as skipped', () => {
    const steps = getInspectionSteps(createDetail({ skippedChecks: ['paint'] }));
    expect(steps.map(({ state }) => state)).toEqual(['pending', 'skipped', 'pending', 'pending']);
  });

  it('marks a skipped check as done once it has a result', () => {
    const detail = createDetail({ skippedChecks: ['engine'], reports: [createEngineReport()] });
    expect(getInspectionSteps(detail)[0].state).toBe('done');
  });

  it('prefers a complete report to a later failed attempt', () => {
    const reports = [createEngineReport({ status: 'failed' }), createEngineReport()];
    expect(getInspectionSteps(createDetail({ reports }))[0].report).toBe(reports[1]);
  });

  it.each([
    [0, [], 'pending'],
    [2, [], 'pending'],
    [6, [], 'done'],
    [0, ['checklist'], 'skipped'],
    [2, ['checklist'], 'done'],
  ])(
    'maps %d of 6 answers with the skipped steps %j to %s',
    (answerCount, skippedChecks, state) => {
      const detail = createDetail({ skippedChecks });
      detail.condition.checklist.answers = getChecklistItems(detail.vehicle)
        .slice(0, answerCount)
        .map((item) => ({ item, outcome: 'fine' }));
      expect(getInspectionSteps(detail).at(-1).state).toBe(state);
    },
  );
});

describe('isInspectionExpired', () => {
  it.each([
    [7, false],
    [8, true],
    [-8, true],
  ])('returns for an age of %d days %s', (ageDays, expected) => {
    expect(isInspectionExpired({ createdAt: 0 }, ageDays * millisecondsInDay)).toBe(expected);
  });
});
